'worklet';

/*
 * A view is the part of a song's timeline that is on screen. It has the song's
 * extent, its own `width`, a zoom as `eightPx`, and `scrollPx` hidden to its
 * left. A change of view takes one and gives another.
 *
 * Phones run these functions on the UI thread. There, each can call only those
 * above it in this file, and nothing that is imported.
 */

const USUAL_EIGHT_PX = 22;
const WIDEST_EIGHT_PX = 176;
// Room for a handle at either end of the song.
const END_PX = 16;
// Held this near a side, a finger scrolls the view, faster the nearer it is.
const SIDE_PX = 16;
const FASTEST_PX_PER_MS = 0.35;
// A longer step of the playhead between two frames is a seek.
const LONGEST_STEP_MS = 250;

const clamp = (value, least, most) => Math.max(least, Math.min(value, most));

/** The view with some `fields` changed, as far as its song allows. */
export const changeView = (view, fields) => {
  const wanted = { ...view, ...fields };
  const { startMs, endMs, eights, width } = wanted;
  const narrowestPx = Math.max(1, width - 2 * END_PX) / eights;
  const eightPx = clamp(wanted.eightPx, narrowestPx, WIDEST_EIGHT_PX);
  const maxScrollPx = eights * eightPx + 2 * END_PX - width;
  return {
    ...wanted,
    eightPx,
    pxPerMs: (eights * eightPx) / (endMs - startMs),
    maxScrollPx,
    scrollPx: clamp(wanted.scrollPx, 0, maxScrollPx),
    canZoomIn: eightPx < WIDEST_EIGHT_PX,
    canZoomOut: eightPx > narrowestPx,
  };
};

/** The start of a song, before the view has been measured. */
export const firstView = (extent) =>
  changeView(extent, { width: 0, scrollPx: 0, eightPx: USUAL_EIGHT_PX });

export const xOfTime = (view, ms) =>
  END_PX + (ms - view.startMs) * view.pxPerMs - view.scrollPx;

export const timeAtX = (view, x) =>
  view.startMs + (view.scrollPx + x - END_PX) / view.pxPerMs;

export const isInView = (view, ms) => {
  const x = xOfTime(view, ms);
  return x >= 0 && x <= view.width;
};

export const scrollBy = (view, px) =>
  changeView(view, { scrollPx: view.scrollPx + px });

export const centreOn = (view, ms) =>
  scrollBy(view, xOfTime(view, ms) - view.width / 2);

export const reveal = (view, ms) =>
  view.width && !isInView(view, ms) ? centreOn(view, ms) : view;

/** Reveals the start of a span, unless the span already runs into the view. */
export const revealSpan = (view, { startMs, endMs }) =>
  xOfTime(view, startMs) <= 0 && xOfTime(view, endMs) > 0
    ? view
    : reveal(view, startMs);

/** Keeps the music that is at `x` where it is. */
export const zoomAt = (view, x, scale) => {
  const zoomed = changeView(view, { eightPx: view.eightPx * scale });
  return scrollBy(zoomed, xOfTime(zoomed, timeAtX(view, x)) - x);
};

/** Zooms around a time if that is in view, and otherwise around the middle. */
export const zoomAround = (view, ms, scale) =>
  zoomAt(view, isInView(view, ms) ? xOfTime(view, ms) : view.width / 2, scale);

/**
 * How far a step of the playhead scrolls the view. From the middle on, it takes
 * the view along, or with `turnsPages` moves it only on reaching the side. Once
 * the user has scrolled it out of sight, it leaves them there.
 */
export const followPx = (view, fromMs, toMs, turnsPages) => {
  if (!isInView(view, fromMs)) return 0;
  const middle = view.width / 2;
  const fromX = xOfTime(view, fromMs);
  const toX = xOfTime(view, toMs);
  const isSmooth = !turnsPages && Math.abs(toMs - fromMs) < LONGEST_STEP_MS;
  if (isSmooth && fromX > middle) return toX - fromX;
  return toX > view.width ? toX - middle : 0;
};

/** How far a finger that holds an edge at `x` scrolls the view in some time. */
export const autoScrollPx = (view, x, elapsedMs) => {
  const pastPx = x - clamp(x, SIDE_PX, view.width - SIDE_PX);
  return clamp(pastPx / SIDE_PX, -1, 1) * FASTEST_PX_PER_MS * elapsedMs;
};

/**
 * The eight that an edge held at `x` snaps to, given when each eight starts. A
 * finger outside the view counts as being at its side.
 */
export const snapToEight = (view, x, eightTimes) => {
  const ms = timeAtX(view, clamp(x, 0, view.width));
  return eightTimes.findIndex(
    (startMs, eight) =>
      ms < (startMs + (eightTimes[eight + 1] ?? Infinity)) / 2,
  );
};

/** Whether a view is more than `slackPx` from one before it, or at another limit. */
export const hasMoved = (view, before, slackPx) =>
  view.canZoomIn !== before.canZoomIn ||
  view.canZoomOut !== before.canZoomOut ||
  view.width !== before.width ||
  [0, view.width].some(
    (x) => Math.abs(xOfTime(before, timeAtX(view, x)) - x) > slackPx,
  );
