import { clamp } from '@unocho/core/numbers';
import { createStore } from 'zustand';

const USUAL_EIGHT_PX = 22;
const WIDEST_EIGHT_PX = 176;
// Room for a handle at either end of the song.
const END_PX = 16;

/** Where a time lies along the whole timeline, of which `scrollPx` is hidden. */
export const pxOf = ({ startMs, pxPerMs }, ms) => {
  'worklet';
  return END_PX + (ms - startMs) * pxPerMs;
};

export const boxOf = (view, { startMs, endMs }) => ({
  left: pxOf(view, startMs),
  width: (endMs - startMs) * view.pxPerMs,
});

export const msOf = ({ startMs, pxPerMs }, px) =>
  startMs + (px - END_PX) / pxPerMs;

export const isInView = (view, ms) => {
  const x = pxOf(view, ms) - view.scrollPx;
  return x >= 0 && x <= view.width;
};

const withinLimits = (wanted) => {
  const { startMs, endMs, eights, width } = wanted;
  const wholeSongPx = Math.max(1, width - 2 * END_PX) / eights;
  const eightPx = Math.max(
    wholeSongPx,
    Math.min(wanted.eightPx, WIDEST_EIGHT_PX),
  );
  const lengthPx = eights * eightPx;
  const lastPx = lengthPx + 2 * END_PX - width;
  const scrollPx = clamp(wanted.scrollPx, 0, lastPx);
  return {
    ...wanted,
    eightPx,
    pxPerMs: lengthPx / (endMs - startMs),
    lastPx,
    scrollPx,
    basePx: scrollPx - wanted.pannedPx,
    canZoomIn: eightPx < WIDEST_EIGHT_PX,
    canZoomOut: eightPx > wholeSongPx,
  };
};

/**
 * The part of the timeline that is on screen. It lives outside React, so that
 * a frame of scrolling renders only the few views that it changes.
 *
 * `scrollPx` is the sum of `pannedPx`, which the UI thread moves and reports to
 * `notePan`, and `basePx`, which React draws. A zoom changes only the latter, so
 * the new scale and the new place reach the screen in the same frame.
 */
export const createViewport = (extent) => {
  const store = createStore(() =>
    withinLimits({
      ...extent,
      width: 0,
      scrollPx: 0,
      pannedPx: 0,
      eightPx: USUAL_EIGHT_PX,
      isHeld: false,
    }),
  );
  const { getState } = store;
  const change = (changes) =>
    store.setState((view) => withinLimits({ ...view, ...changes }));
  const scrollBy = (px) => change({ scrollPx: getState().scrollPx + px });
  const msAt = (x) => msOf(getState(), getState().scrollPx + x);
  const centreOn = (ms) =>
    change({ scrollPx: pxOf(getState(), ms) - getState().width / 2 });

  return {
    ...store,
    change,
    scrollBy,
    msAt,
    centreOn,
    notePan: (pannedPx) =>
      change({ pannedPx, scrollPx: getState().basePx + pannedPx }),
    reveal: (ms) => {
      if (getState().width && !isInView(getState(), ms)) centreOn(ms);
    },
    /** Keeps the music that is at `x` where it is. */
    zoomBy: (scale, x) => {
      const zoomed = withinLimits({
        ...getState(),
        eightPx: getState().eightPx * scale,
      });
      change({ ...zoomed, scrollPx: pxOf(zoomed, msAt(x)) - x });
    },
  };
};
