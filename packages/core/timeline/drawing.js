import { eightAtTime } from '../beats/index.js';
import { range } from '../numbers/index.js';
import { barsBetween, PEAKS_PER_SECOND } from '../waveform/index.js';
import { timeAtX } from './view.js';

const TILE_PX = 128;
const BARS_PER_TILE = 32;
const TILE_SIZES_PER_DOUBLING = 4;
const USUAL_BAR_MS = 400;

export const visibleSpan = (view) => ({
  startMs: timeAtX(view, 0),
  endMs: timeAtX(view, view.width),
});

/** The sections of which some part lies in a span. */
export const sectionsIn = (beatMap, { startMs, endMs }, sections) => {
  const [first, last] = [startMs, endMs].map((ms) => eightAtTime(beatMap, ms));
  return sections.filter(
    ({ startCount, endCount }) => endCount > first && startCount <= last,
  );
};

/**
 * The span to draw for a view, and how many `bars` of waveform it holds. It is
 * in whole tiles, with one to spare on each side, so that a small scroll or
 * zoom changes nothing and uncovers nothing.
 */
export const drawnSpan = (view) => {
  const size = Math.log2(TILE_PX / view.pxPerMs) * TILE_SIZES_PER_DOUBLING;
  const tileMs = 2 ** (Math.round(size) / TILE_SIZES_PER_DOUBLING);
  const { startMs, endMs } = visibleSpan(view);
  const firstTile = Math.floor(startMs / tileMs) - 1;
  const endTile = Math.ceil(endMs / tileMs) + 1;
  return {
    startMs: firstTile * tileMs,
    endMs: endTile * tileMs,
    bars: (endTile - firstTile) * BARS_PER_TILE,
  };
};

/** Eights between a ruler's marks. Music comes in twos, fours and eights of them. */
export const strideOf = ({ eightPx }, labelPx) =>
  2 ** Math.max(0, Math.ceil(Math.log2(labelPx / eightPx)));

/** The eights that a ruler marks across a span, in a song that has `eights`. */
export const marksIn = (beatMap, { startMs, endMs }, stride, eights) => {
  const first = Math.ceil(Math.max(0, eightAtTime(beatMap, startMs)) / stride);
  const last = Math.min(eights, eightAtTime(beatMap, endMs)) / stride;
  return range(Math.floor(last) - first + 1).map(
    (index) => (first + index) * stride,
  );
};

/** What a full-height bar stands for. Bars are averages, far below the peak. */
export const loudestBarOf = (peaks) => {
  const lengthMs = (peaks.length / PEAKS_PER_SECOND) * 1000;
  const count = Math.ceil(lengthMs / USUAL_BAR_MS);
  return Math.max(...barsBetween(peaks, 0, lengthMs, count)) || 1;
};
