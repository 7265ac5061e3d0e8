import { COUNTS } from '../beats/index.js';
import { firstOneFrom } from './anchors.js';
import { lineThrough } from './straightLine.js';
import { readScaledTaps } from './taps.js';

/**
 * A beat map of one tempo, fitted to the taps, with a 1 on the beat nearest to
 * `oneMs`, or on the first tap. Null for fewer than two taps.
 */
export const fitLine = ({ taps, oneMs, scale = 1 }) => {
  const read = readScaledTaps(taps, scale);
  if (!read) return null;
  const { bpm, points, stride } = read;
  const lastTapped = points.at(-1)[0];
  const tapped = lineThrough(points);
  const one = oneMs == null ? 0 : Math.round(tapped.beatAt(oneMs));
  // Far from the taps the line has drifted, and the press knows better.
  const isFar = one < -COUNTS || one > lastTapped + COUNTS;
  const line = isFar ? lineThrough([...points, [one, oneMs]]) : tapped;

  // A song that starts on its 1 may have been tapped just before 0:00.
  const first = firstOneFrom(Math.min(0, line.beatAt(0)), one, stride);
  const eights = Math.ceil(
    (Math.max(lastTapped, one) - first) / stride / COUNTS,
  );
  const anchors = [0, Math.max(1, eights) * COUNTS].map((beat) => [
    beat,
    Math.round(line.timeOf(first + beat * stride)) + 0,
  ]);
  return { bpm, anchors, restarts: [] };
};
