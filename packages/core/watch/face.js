// The rules of a watch face. Face.swift in packages/watch follows the same.

// Short of 2 s, so that "Paused" is drawn within 2 s.
const PAUSED_AFTER_MS = 1800;
// A buzz later than this would teach the wrong 1.
const BUZZ_WITHIN_MS = 250;

/** Makes a listener for messages. `show` is given null for "Paused". */
export const createWatchFace = ({ show, buzz }) => {
  let shown = null;
  let patience;
  const change = (message) => {
    shown = message;
    show(message);
  };
  return (message) => {
    const ageMs = Math.max(0, Date.now() - message.ts);
    if (ageMs >= PAUSED_AFTER_MS || message.ts < shown?.ts) return;
    if (message.beat === 1 && shown?.beat !== 1 && ageMs <= BUZZ_WITHIN_MS)
      buzz();
    change(message);
    clearTimeout(patience);
    patience = setTimeout(() => change(null), PAUSED_AFTER_MS - ageMs);
  };
};
