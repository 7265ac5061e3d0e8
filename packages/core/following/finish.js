/** Runs a generator to its end at once, and gives what it returns. */
export const finish = (generator) => {
  let step = generator.next();
  while (!step.done) step = generator.next();
  return step.value;
};
