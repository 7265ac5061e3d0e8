const listeners = new Set();
let frame;

const onFrame = () => {
  frame = requestAnimationFrame(onFrame);
  // A copy, since one that is added now is for the next frame.
  [...listeners].forEach((listener) => listeners.has(listener) && listener());
};

/**
 * Calls `listener` on every frame, until the result is called. All listeners
 * share one callback, so React renders once for all that they change.
 */
export const onEveryFrame = (listener) => {
  if (!listeners.size) frame = requestAnimationFrame(onFrame);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (!listeners.size) cancelAnimationFrame(frame);
  };
};

/** Calls `listener` once, with the rest of the next frame's. Returns its cancel. */
export const onNextFrame = (listener) => {
  const cancel = onEveryFrame(() => {
    cancel();
    listener();
  });
  return cancel;
};

/** Input can come faster than frames: `draw` gets each frame's events at once. */
export const oncePerFrame = (draw) => {
  const events = [];
  return (event) => {
    if (!events.length) onNextFrame(() => draw(events.splice(0)));
    events.push(event);
  };
};
