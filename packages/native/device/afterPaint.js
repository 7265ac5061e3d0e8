/** Resolves once the screen has shown a press, so that heavy work can follow. */
export const afterPaint = () =>
  new Promise((resume) => requestAnimationFrame(() => setTimeout(resume)));
