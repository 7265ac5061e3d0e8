// Long work is a generator that yields its progress every few milliseconds.

// Half a frame, which leaves the other half for touches and drawing.
const SLICE_MS = 8;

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

const nextTask = () => new Promise((resume) => setTimeout(resume));

/**
 * Runs a generator to its end without freezing the screen, and resolves with
 * what it returns, or with null once `signal` aborts. What it yields goes to
 * `onProgress`, once a slice. After each slice it awaits `betweenSlices()`.
 */
export const runInSlices = async (
  generator,
  { onProgress, signal, sliceMs = SLICE_MS, betweenSlices = nextTask } = {},
) => {
  while (!signal?.aborted) {
    const endMs = performance.now() + sliceMs;
    let step;
    do step = generator.next();
    while (!step.done && performance.now() < endMs);
    if (step.done) return step.value;
    onProgress?.(step.value);
    await betweenSlices();
  }
  return null;
};
