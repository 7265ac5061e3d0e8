import * as v from 'valibot';
import { danceOf } from '../dances/index.js';
import { plainText, SectionNameSchema } from '../songs/index.js';

const ALWAYS = ['intro', 'cuerpo', 'coro', 'mambo'];

const USUAL_NEXT = new Map([
  ['intro', 'cuerpo'],
  ['coro', 'mambo'],
  ['montuno', 'mambo'],
  ['derecho', 'majao'],
  ['majao', 'mambo'],
  ['paseo', 'cuerpo'],
  ['diana', 'canto'],
  ['canto', 'montuno'],
]);

/** Dancers use these words in every language, so they are not translated. */
export const presetsFor = (dance) => [
  ...ALWAYS,
  ...danceOf(dance).sectionNames,
  'break',
  'outro',
];

/** Why a name cannot be saved, 'required' or 'tooLong', or else null. */
export const nameFault = (name) =>
  v.safeParse(SectionNameSchema, name).issues?.[0].message ?? null;

export const misnamedIn = (sections) => {
  const faulty = [...new Set(sections.map(({ name }) => name))].filter(
    nameFault,
  );
  return sections.filter(({ name }) => faulty.includes(name));
};

/** The names that are not presets, once each, as they were last spelt. */
export const ownNamesAmong = (names, dance) => {
  const presets = presetsFor(dance);
  const own = [...new Set(names.map((name) => name.trim()))].filter(
    (name) => !presets.includes(name) && !nameFault(name),
  );
  return [...new Map(own.map((name) => [plainText(name), name])).values()];
};

/**
 * A first guess for a section that starts at an eight. Songs repeat, so it is
 * what came next the last time, or else what usually does.
 */
export const likelyName = (sections, eight) => {
  const names = sections
    .filter(({ startCount }) => startCount < eight)
    .map(({ name }) => name);
  if (!names.length) return 'intro';
  const last = names.at(-1);
  const cameNext = names.findLast(
    (name, index) =>
      names[index - 1] === last && name !== last && !nameFault(name),
  );
  return cameNext ?? USUAL_NEXT.get(last) ?? 'coro';
};
