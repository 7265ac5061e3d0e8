import { isAppActive, onAppActiveChange } from './appActive';

/**
 * Resolves once the screen has shown a press, so that heavy work can follow.
 * Nothing is painted in the background, so there the work goes ahead at once.
 */
export const afterPaint = async () => {
  if (!isAppActive()) return;
  let stopWatchingApp;
  await new Promise((resume) => {
    requestAnimationFrame(() => setTimeout(resume));
    stopWatchingApp = onAppActiveChange(resume);
  });
  stopWatchingApp();
};
