import { changeSection, cutAt } from './edits.js';

/*
 * A link does not say where its song ends, so the section that was cut last
 * stays open: it grows for as long as the song is heard. A draft of such a map
 * is { sections, openId }, and `reached` is the farthest eight heard.
 */

export const grownTo = ({ sections, openId }, reached) => {
  const last = sections.at(-1);
  return last && last.id === openId && last.endCount < reached
    ? changeSection(sections, last, { endCount: reached })
    : sections;
};

/** `cutAt` for a draft. It also gives the `openId` that holds after the cut. */
export const cutDraftAt = (
  draft,
  eight,
  { durationMs, reached, eights, newId },
) => {
  const staysOpen =
    !durationMs &&
    draft.sections.every(
      ({ id, startCount, endCount }) =>
        (id === draft.openId ? startCount : endCount) <= eight,
    );
  const heard = grownTo(draft, Math.max(reached, eight));
  const cut = cutAt(heard, eight, {
    eights: staysOpen ? eight + 1 : eights,
    newId,
  });
  return { ...cut, openId: staysOpen ? cut.made.id : draft.openId };
};
