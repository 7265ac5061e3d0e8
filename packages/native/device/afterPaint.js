// Nothing is painted in the background, and the work must still be done.
const LONGEST_WAIT_MS = 250;

/** Resolves once the screen has shown a press, so that heavy work can follow. */
export const afterPaint = () =>
  new Promise((resume) => {
    requestAnimationFrame(() => setTimeout(resume));
    setTimeout(resume, LONGEST_WAIT_MS);
  });
