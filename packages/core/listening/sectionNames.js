import { median } from '../numbers/index.js';
import { distance, indexOfMax } from './vectors.js';

// Parts are alike if they differ by less than this share of what neighbours
// usually do, or by no more than their own bars leave uncertain.
const ALIKE_SHARE = 0.5;
// An intro or an outro takes up no more of a song than this.
const LONGEST_END_SHARE = 1 / 6;

const withAlikeNeighboursJoined = (parts, areAlike) => {
  const joined = [];
  for (const part of parts) {
    const last = joined.at(-1);
    if (last && areAlike(last, part)) last.endCount = part.endCount;
    else joined.push({ ...part });
  }
  return joined;
};

const nearestTo = ({ sound }, parts) =>
  parts[indexOfMax(parts.map((part) => -distance(part.sound, sound)))];

/**
 * Names `{ startCount, endCount, sound, error }` parts. Each new sound takes the
 * next name of the dance's usual form, and keeps it when it comes again. A song
 * that sounds alike throughout has no sections.
 */
export const nameParts = (allParts, { usualForm }) => {
  const steps = allParts
    .slice(1)
    .map(({ sound }, before) => distance(allParts[before].sound, sound));
  const farthest = ALIKE_SHARE * median(steps);
  const areAlike = (one, other) =>
    distance(one.sound, other.sound) <=
    Math.max(farthest, Math.hypot(one.error, other.error));
  const parts = withAlikeNeighboursJoined(allParts, areAlike);
  if (parts.length < 2) return [];

  const [opening, ...unused] = usualForm;
  const body = [];
  const nameOf = (part, index) => {
    const eights = part.endCount - part.startCount;
    const isShort = eights <= LONGEST_END_SHARE * parts.at(-1).endCount;
    if (index === 0 && isShort) return opening;
    const others = body.filter(({ name }) => name !== body.at(-1).name);
    const nearest = nearestTo(part, others);
    const isRepeat = nearest && areAlike(nearest, part);
    if (!isRepeat && index === parts.length - 1 && isShort) return 'outro';
    const name = isRepeat || !unused.length ? nearest.name : unused.shift();
    body.push({ ...part, name });
    return name;
  };
  return parts.map((part, index) => ({
    name: nameOf(part, index),
    startCount: part.startCount,
    endCount: part.endCount,
  }));
};
