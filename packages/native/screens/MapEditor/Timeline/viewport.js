import { clamp } from '@unocho/core/numbers';
import { createStore } from 'zustand';
import { onNextFrame } from '../../../device/frames';

const USUAL_EIGHT_PX = 22;
const WIDEST_EIGHT_PX = 176;
// Room for a handle at either end of the song.
const END_PX = 16;
const GLIDE_FADE_MS = 325;
const STILL_PX_PER_MS = 0.02;

/** Where a time lies along the whole timeline, of which `scrollPx` is hidden. */
export const pxOf = ({ startMs, pxPerMs }, ms) =>
  END_PX + (ms - startMs) * pxPerMs;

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
  return {
    ...wanted,
    eightPx,
    pxPerMs: lengthPx / (endMs - startMs),
    scrollPx: clamp(wanted.scrollPx, 0, lengthPx + 2 * END_PX - width),
    canZoomIn: eightPx < WIDEST_EIGHT_PX,
    canZoomOut: eightPx > wholeSongPx,
  };
};

/**
 * The stretch of the timeline that is on screen. It lives outside React, so
 * that a frame of scrolling renders only the few views that it changes.
 */
export const createViewport = (extent) => {
  const store = createStore(() =>
    withinLimits({
      ...extent,
      width: 0,
      scrollPx: 0,
      eightPx: USUAL_EIGHT_PX,
      isHeld: false,
    }),
  );
  const { getState } = store;
  const change = (changes) =>
    store.setState((view) => withinLimits({ ...view, ...changes }));
  const scrollBy = (px) => change({ scrollPx: getState().scrollPx + px });
  const msAt = (x) => msOf(getState(), getState().scrollPx + x);
  let stopGliding;

  const glide = (pxPerMs, fromMs = performance.now()) => {
    stopGliding?.();
    if (Math.abs(pxPerMs) < STILL_PX_PER_MS) return;
    stopGliding = onNextFrame(() => {
      const nowMs = performance.now();
      const slower = pxPerMs * Math.exp((fromMs - nowMs) / GLIDE_FADE_MS);
      scrollBy((pxPerMs - slower) * GLIDE_FADE_MS);
      glide(slower, nowMs);
    });
  };

  const centreOn = (ms) => {
    glide(0);
    change({ scrollPx: pxOf(getState(), ms) - getState().width / 2 });
  };

  return {
    ...store,
    change,
    scrollBy,
    msAt,
    centreOn,
    /** Scrolls on after a flick, ever slower. A speed of 0 stops it. */
    glide,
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
