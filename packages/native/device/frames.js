import { isAppActive, onAppActiveChange } from './appActive';

const listeners = new Set();
let frame;
let stopWatchingApp;

const onFrame = () => {
  askForFrame();
  // A copy, since one that is added now is for the next frame.
  [...listeners].forEach((listener) => listeners.has(listener) && listener());
};

// In the background, iOS answers each request at once, and then kills the app
// for using a whole core.
const askForFrame = () => {
  cancelAnimationFrame(frame);
  if (isAppActive()) frame = requestAnimationFrame(onFrame);
};

/**
 * Calls `listener` on every frame while the app is in front, until the result
 * is called. All listeners share one callback, so React renders once for all
 * that they change.
 */
export const onEveryFrame = (listener) => {
  if (!listeners.size) {
    askForFrame();
    stopWatchingApp = onAppActiveChange(askForFrame);
  }
  listeners.add(listener);
  return () => {
    if (!listeners.delete(listener) || listeners.size) return;
    cancelAnimationFrame(frame);
    stopWatchingApp();
  };
};

const onNextFrame = (listener) => {
  const cancel = onEveryFrame(() => {
    cancel();
    listener();
  });
};

/** Input can come faster than frames: `draw` gets each frame's events at once. */
export const oncePerFrame = (draw) => {
  const events = [];
  return (event) => {
    if (!events.length) onNextFrame(() => draw(events.splice(0)));
    events.push(event);
  };
};
