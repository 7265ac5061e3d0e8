// Long work is a generator that yields its progress every few milliseconds.

/** Runs a generator to its end at once, and gives what it returns. */
export const finish = (generator) => {
  let step = generator.next();
  while (!step.done) step = generator.next();
  return step.value;
};

/** Passes a generator's work on, with each yield turned into a progress. */
export function* reporting(progressAt, generator) {
  let step = generator.next();
  while (!step.done) {
    yield progressAt(step.value);
    step = generator.next();
  }
  return step.value;
}
