export const cheapest = (choices) =>
  choices.reduce((best, choice) => (choice.cost < best.cost ? choice : best));
