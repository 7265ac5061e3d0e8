import { plainText } from '../songs/index.js';

// White text keeps a contrast of 4.5 on every one of these.
const FIXED_COLORS = [
  ['intro', '#0369a1'],
  ['cuerpo', '#047857'],
  ['coro', '#b45309'],
  ['mambo', '#a21caf'],
];
const SPARE_COLORS = [
  '#6d28d9',
  '#475569',
  '#4d7c0f',
  '#1d4ed8',
  '#9d174d',
  '#854d0e',
  '#0e7490',
  '#9a3412',
];

export const isSectionColor = (color) =>
  SPARE_COLORS.includes(color) ||
  FIXED_COLORS.some(([, fixed]) => fixed === color);

/**
 * Gives each section its `color`: one for each name, whatever its case and
 * accents. A name keeps the colour it has in `earlier`, so that an edit does
 * not repaint the rest of the map.
 */
export const colorSections = (sections, earlier = []) => {
  const names = new Set([...sections, ...earlier].map(({ name }) => name));
  const keyOf = new Map(
    [...names].map((name) => [name, plainText(name.trim())]),
  );
  const keys = new Set(sections.map(({ name }) => keyOf.get(name)));
  const kept = earlier
    .map(({ name, color }) => [keyOf.get(name), color])
    .filter(([key]) => keys.has(key));
  const colors = new Map([...kept, ...FIXED_COLORS]);
  const taken = new Set(colors.values());
  for (const key of keys) {
    if (colors.has(key)) continue;
    const color =
      SPARE_COLORS.find((spare) => !taken.has(spare)) ??
      SPARE_COLORS[colors.size % SPARE_COLORS.length];
    colors.set(key, color);
    taken.add(color);
  }
  return sections.map((section) => {
    const color = colors.get(keyOf.get(section.name));
    return color === section.color ? section : { ...section, color };
  });
};
