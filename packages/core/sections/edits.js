import { clamp, sum } from '../numbers/index.js';
import { Problem } from '../problems/index.js';
import { likelyName } from './names.js';
import { inSongOrder, MAX_SECTIONS } from './overlaps.js';

/*
 * An edit takes sections in song order and gives them so. `eights` is how many
 * the song has. One that makes a section gives `{ sections, made }`.
 */

const USUAL_EIGHTS = 4;

export const lengthOf = ({ startCount, endCount }) => endCount - startCount;

export const changeSection = (sections, { id }, changes) =>
  inSongOrder(
    sections.map((each) => (each.id === id ? { ...each, ...changes } : each)),
  );

export const sectionAt = (sections, eight) =>
  sections.findLast(
    ({ startCount, endCount }) => startCount <= eight && eight < endCount,
  );

const gapEndFrom = (sections, eight, eights) =>
  sections.find(({ startCount }) => startCount > eight)?.startCount ?? eights;

const insert = (sections, fields, newId) => {
  if (sections.length >= MAX_SECTIONS) {
    throw new Problem('editor.problems.tooMany', { limit: MAX_SECTIONS });
  }
  const name = likelyName(sections, fields.startCount);
  const made = { name, ...fields, id: newId() };
  return { sections: inSongOrder([...sections, made]), made };
};

/**
 * Starts a section at an eight. It takes the rest of the section or the gap
 * that was there, and the first cut also makes what came before it the intro.
 */
export const cutAt = (sections, eight, { eights, newId }) => {
  const startCount = clamp(eight, 0, eights - 1);
  const whole = { startCount: 0, endCount: eights };
  const before = sections.length ? sections : insert([], whole, newId).sections;
  const around = sectionAt(before, startCount);
  if (around?.startCount === startCount)
    return { sections: before, made: around };
  return insert(
    around ? changeSection(before, around, { endCount: startCount }) : before,
    {
      startCount,
      endCount: around?.endCount ?? gapEndFrom(before, startCount, eights),
    },
    newId,
  );
};

/** Adds a short section in the first gap from an eight on, or else in any. */
export const addSection = (sections, eight, { eights, newId }) => {
  const from = Math.max(0, eight);
  const free = [0, from, ...sections.map(({ endCount }) => endCount)]
    .filter((each) => each < eights && !sectionAt(sections, each))
    .sort((a, b) => a - b);
  if (!free.length) throw new Problem('editor.problems.noGap');
  const startCount = free.find((each) => each >= from) ?? free[0];
  const endCount = Math.min(
    startCount + USUAL_EIGHTS,
    gapEndFrom(sections, startCount, eights),
  );
  return insert(sections, { startCount, endCount }, newId);
};

export const EDGES = ['startCount', 'endCount'];
const OTHER_EDGE = { startCount: 'endCount', endCount: 'startCount' };

/** Moves one edge alone, into a neighbour too. It pushes its other edge along. */
export const stepEdge = (sections, section, edge, step) => {
  const moved = { ...section, [edge]: section[edge] + step };
  if (lengthOf(moved) < 1) moved[OTHER_EDGE[edge]] += step;
  return changeSection(sections, section, moved);
};

export const canStepEdge = (section, edge, step, eights) => {
  const eightInside = section[edge] + step - (edge === 'endCount' ? 1 : 0);
  return eightInside >= 0 && eightInside < eights;
};

/**
 * Moves an edge, and with it that of a section it touches, so that a late cut
 * is put right in one go. Neither section gets shorter than an eight.
 */
export const dragEdge = (sections, section, edge, eight, eights) => {
  const facing = OTHER_EDGE[edge];
  const touching = sections.find((each) => each[facing] === section[edge]);
  const [earlier, later] =
    edge === 'endCount' ? [section, touching] : [touching, section];
  const to = clamp(
    eight,
    earlier ? earlier.startCount + 1 : 0,
    later ? later.endCount - 1 : eights,
  );
  if (to === section[edge]) return sections;
  const moved = changeSection(sections, section, { [edge]: to });
  return touching ? changeSection(moved, touching, { [facing]: to }) : moved;
};

const partsOutside = (section, { startCount, endCount }) =>
  [
    { ...section, endCount: Math.min(section.endCount, startCount) },
    { ...section, startCount: Math.max(section.startCount, endCount) },
  ].filter((part) => lengthOf(part) > 0);

/** The parts of some sections that none of the `others` covers. */
export const uncoveredParts = (sections, others) =>
  others.reduce(
    (parts, other) => parts.flatMap((part) => partsOutside(part, other)),
    sections,
  );

/**
 * One section of an overlap, trimmed to end it. It spares the `favoured` one
 * where it can, and is undefined if nothing would be left of either. A section
 * that covers the other keeps the side on which it has more eights to itself.
 */
export const trimFor = (sections, { first, second }, favoured) => {
  const ownEights = (part) => {
    const others = sections.filter(({ id }) => id !== part.id);
    return sum(uncoveredParts([part], others).map(lengthOf));
  };
  return (first.id === favoured?.id ? [second, first] : [first, second])
    .map((section) => partsOutside(section, section === first ? second : first))
    .find((parts) => parts.length)
    ?.sort((a, b) => ownEights(b) - ownEights(a))[0];
};
