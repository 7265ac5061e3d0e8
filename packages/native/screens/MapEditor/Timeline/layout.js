export const RULER_HEIGHT = 30;
export const LANE_HEIGHT = 56;

/**
 * All that scrolls lies on a track that is as wide as this much music, and is
 * placed in percentages of it. A zoom then changes one width, which the UI
 * thread can do by itself. A longer song runs on past 100%.
 */
export const TRACK_MS = 600_000;

export const percentOf = (ms) => `${((ms / TRACK_MS) * 100).toFixed(5)}%`;

export const boxOf = ({ startMs, endMs }) => ({
  left: percentOf(startMs),
  width: percentOf(endMs - startMs),
});
