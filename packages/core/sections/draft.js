import { eightAtTime, nearestEight } from '../beats/index.js';
import { Problem } from '../problems/index.js';
import { colorSections } from './colors.js';
import {
  addSection,
  canStepEdge,
  changeSection,
  dragEdge,
  stepEdge,
} from './edits.js';
import { extentOf } from './extent.js';
import { ownNamesAmong } from './names.js';
import { cutDraftAt } from './openEnded.js';
import { addSuggestions } from './suggestions.js';

/*
 * A draft is a map that is being edited: its `sections`, the `selectedId`, the
 * suggestions that were `offered`, and for a link `leastEnd` and `reached` (see
 * openEnded.js).
 */

const byId = (sections, id) => sections.find((section) => section.id === id);

const isAlike = (section, other) =>
  ['name', 'startCount', 'endCount'].every(
    (field) => section[field] === other?.[field],
  );

export const isSameMap = (sections, others) =>
  sections.length === others.length &&
  sections.every((section, index) => isAlike(section, others[index]));

export const draftOfSections = (sections) => ({
  sections,
  selectedId: sections[0]?.id,
  offered: [],
  leastEnd: null,
  reached: 0,
});

export const selectedIn = ({ sections, selectedId }) =>
  byId(sections, selectedId);

/** A suggestion that the user has changed is their own. */
export const suggestedIn = ({ sections, offered }) =>
  sections.filter((section) => isAlike(section, byId(offered, section.id)));

/** The user's own names in a draft, and those that other `steps` have replaced. */
export const ownNamesIn = (draft, steps, dance) =>
  ownNamesAmong(
    [...steps.flatMap((step) => selectedIn(step) ?? []), ...draft.sections].map(
      ({ name }) => name,
    ),
    dance,
  );

// Setting the end of the last section closes a map that was open.
const withEdgeMoved = ({ sections, selected, leastEnd }, edge, moved) => ({
  sections: moved,
  leastEnd:
    edge === 'endCount' && selected === sections.at(-1) ? null : leastEnd,
});

// For each type of action, the fields of the draft that it changes.
const EDITS = {
  select: (_, { id }) => ({ selectedId: id }),

  selectNeighbour: ({ sections, selected }, { step }) => ({
    selectedId: sections[sections.indexOf(selected) + step].id,
  }),

  cut: ({ song, eights, newId, ...draft }, { ms, isListening }) => {
    const eight = Math.max(0, nearestEight(song.beatMap, ms));
    const { made, ...cut } = cutDraftAt(draft, eight, {
      durationMs: song.durationMs,
      reached: draft.reached,
      isListening,
      eights,
      newId,
    });
    return { ...cut, selectedId: made.id };
  },

  add: ({ song, sections, eights, newId }, { ms }) => {
    const eight = eightAtTime(song.beatMap, ms);
    const added = addSection(sections, eight, { eights, newId });
    return { sections: added.sections, selectedId: added.made.id };
  },

  remove: ({ sections, selected }) => {
    const index = sections.indexOf(selected);
    return {
      sections: sections.filter((section) => section !== selected),
      selectedId: (sections[index - 1] ?? sections[index + 1])?.id,
    };
  },

  rename: ({ sections, selected }, { name }) => ({
    sections: changeSection(sections, selected, { name }),
  }),

  trim: ({ sections }, { trimmed }) => ({
    sections: changeSection(sections, trimmed, trimmed),
  }),

  step: (draft, { edge, step }) => {
    const { sections, selected, eights } = draft;
    if (!canStepEdge(selected, edge, step, eights)) return {};
    return withEdgeMoved(draft, edge, stepEdge(sections, selected, edge, step));
  },

  drag: (draft, { edge, eight }) => {
    const { sections, selected, eights } = draft;
    const moved = dragEdge(sections, selected, edge, eight, eights);
    return withEdgeMoved(draft, edge, moved);
  },

  suggest: ({ sections, offered, newId }, { found }) => {
    const { sections: filled, added } = addSuggestions(sections, found, newId);
    if (!added.length) throw new Problem('editor.problems.noRoom');
    return {
      sections: filled,
      selectedId: added[0].id,
      offered: [...offered, ...added],
    };
  },

  decline: (draft) => {
    const suggested = suggestedIn(draft);
    const own = draft.sections.filter((each) => !suggested.includes(each));
    return { sections: own, selectedId: own[0]?.id };
  },
};

/**
 * The draft after an action, such as `{ type: 'rename', name }`. One that cannot
 * be done throws a `Problem`.
 */
export const editDraft = (draft, action, { song, newId }) => {
  const { eights } = extentOf(song, draft.sections, draft.reached);
  const { sections, ...changes } = EDITS[action.type](
    { ...draft, selected: selectedIn(draft), song, eights, newId },
    action,
  );
  return {
    ...draft,
    ...changes,
    ...(sections && { sections: colorSections(sections, draft.sections) }),
  };
};
