import { changeSection, cutAt } from './edits.js';

/*
 * A link does not say where its song ends, so after a cut at the end of the map
 * the last section is open: it ends wherever the song has been heard to.
 *
 * A draft of such a map is { sections, leastEnd }. `leastEnd` is null while the
 * map is closed, and otherwise where it ended when it was opened, which is kept
 * if the song is stopped sooner. `reached` is the eight that has been heard.
 */

const endingAt = (sections, endCount) =>
  sections.length
    ? changeSection(sections, sections.at(-1), { endCount })
    : sections;

export const grownTo = ({ sections, leastEnd }, reached) =>
  leastEnd !== null && sections.at(-1)?.endCount < reached
    ? endingAt(sections, reached)
    : sections;

/**
 * `cutAt` for a draft, which also gives the `leastEnd` and `reached` that hold
 * after the cut. `isListening` is whether a song of unknown length is playing.
 */
export const cutDraftAt = (
  draft,
  eight,
  { durationMs, isListening, reached, eights, newId },
) => {
  const heard = grownTo(draft, reached);
  const { startCount = 0, endCount = 0 } = heard.at(-1) ?? {};
  if (durationMs || eight < (isListening ? startCount : endCount)) {
    const cut = cutAt(heard, eight, { eights, newId });
    return { ...cut, leastEnd: draft.leastEnd, reached };
  }
  const leastEnd = Math.min(draft.leastEnd ?? endCount, endCount);
  const end = Math.max(leastEnd, eight + 1);
  const cut = cutAt(endingAt(heard, end), eight, { eights: end, newId });
  return { ...cut, leastEnd, reached: eight };
};
