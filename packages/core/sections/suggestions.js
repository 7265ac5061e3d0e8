import { uncoveredParts } from './edits.js';
import { inSongOrder, MAX_SECTIONS } from './overlaps.js';

/**
 * Adds what parts of the suggested sections fall in the gaps of a map, and
 * changes none of its own. Gives `{ sections, added }`.
 */
export const addSuggestions = (sections, suggestions, newId) => {
  const added = uncoveredParts(suggestions, sections)
    .slice(0, MAX_SECTIONS - sections.length)
    .map((part) => ({ ...part, id: newId() }));
  return { sections: inSongOrder([...sections, ...added]), added };
};
