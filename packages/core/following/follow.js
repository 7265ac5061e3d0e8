import { beatAtTime, timeOfBeat } from '../beats/index.js';
import { median, range } from '../numbers/index.js';
import { firstOneFrom, thinAnchors } from './anchors.js';
import { LEAD_SPREAD_MS, TAP_LEAD_MS } from './numbering.js';
import { startPulse } from './pulse.js';
import { smooth } from './smooth.js';
import { lineThrough } from './straightLine.js';
import { readScaledTaps } from './taps.js';
import { track, varianceOfMatch } from './track.js';
import { findUnsure } from './unsure.js';

export function* followBeats(onsets, { taps, oneMs, scale = 1 }) {
  const read = readScaledTaps(taps, scale);
  if (!read) return null;
  const { bpm, points, stride } = read;
  const line = lineThrough(points.slice(0, 24));
  const ahead = yield* track(
    onsets,
    startPulse(
      line.timeOf(-1) + TAP_LEAD_MS,
      line.beatMs,
      LEAD_SPREAD_MS * 1.5,
      0.02,
    ),
  );
  if (ahead.length < 8) return null;
  const turn = Math.min(32, ahead.length >> 2);
  const behind = yield* track(
    onsets,
    startPulse(ahead[turn].ms, -ahead[turn].beatMs, 10, 0.01),
    ahead.slice(turn, turn + 128).reverse(),
  );
  const heard = [...behind.reverse(), ...ahead.slice(turn)];
  if (median(heard.map(({ match }) => match)) < 3.2) return null;
  const grid = {
    anchors: smooth(
      heard.map(({ ms }, beat) => [beat, ms + 0]),
      {
        varianceOf: (beat) => varianceOfMatch(heard[beat].match),
        driftMs: line.beatMs * 0.004,
      },
    ).points,
  };
  const offset = median(
    points.map(([beat, ms]) => beatAtTime(grid, ms + TAP_LEAD_MS) - beat),
  );
  const firstTapped = Math.round(offset * 2) / 2;
  const one =
    firstTapped +
    (oneMs == null
      ? 0
      : Math.round(
          beatAtTime(grid, oneMs + TAP_LEAD_MS) - (offset + firstTapped) / 2,
        ));
  const from = Math.max(
    beatAtTime(grid, 0),
    heard.findIndex(({ match }) => match > 0) - 0.5,
  );
  const first = firstOneFrom(from, one, stride);
  const pickup = Math.floor((first - from) / stride);
  const anchors = thinAnchors(
    range(pickup + Math.max(2, Math.ceil((heard.length - first) / stride))).map(
      (index) => [
        index - pickup,
        timeOfBeat(grid, first + (index - pickup) * stride),
      ],
    ),
  );
  return {
    beatMap: { bpm, anchors, restarts: [] },
    unsure: findUnsure(heard, grid),
  };
}
