import { eightAtTime, nearestEight } from '@unocho/core/beats';
import { describeError } from '@unocho/core/problems';
import {
  addSection,
  applyTrim,
  canStepEdge,
  changeSection,
  colorSections,
  cutDraftAt,
  dragEdge,
  extentOf,
  grownTo,
  ownNamesAmong,
  stepEdge,
} from '@unocho/core/sections';
import { useMemo, useRef, useState } from 'react';
import { newId } from '../../device/ids';
import { useHistory } from '../../hooks/useHistory';
import { useTranslator } from '../../hooks/useTranslator';
import { showMessage } from '../../stores/dialogs';

const byId = (sections, id) => sections.find((section) => section.id === id);

const EDITED = ['name', 'startCount', 'endCount'];

const areAlike = (sections, others) =>
  sections.length === others.length &&
  sections.every((section, index) =>
    EDITED.every((field) => section[field] === others[index][field]),
  );

/** A song's sections as they are edited, with their history and selection. */
export const useDraft = (song) => {
  const t = useTranslator();
  const [saved] = useState(song.sections);
  const { past, present, future, set, history } = useHistory({
    sections: saved,
    selectedId: saved[0]?.id,
  });
  // Picking a section is no edit, so it must not cost the steps to redo.
  const [pick, setPick] = useState({});
  const [reached, setReached] = useState(0);
  const lastTyped = useRef(null);

  const sections = useMemo(() => grownTo(present, reached), [present, reached]);
  const selectedId = pick.on === present ? pick.id : present.selectedId;
  const selected = byId(sections, selectedId);
  const extent = extentOf(song, sections, reached);
  const { eights } = extent;

  const edit = (edited, { isNewStep = true, ...changes } = {}) => {
    // Undo comes back to the map as it looks now, with this selection.
    const now = { sections, selectedId, openId: present.openId };
    const next = {
      ...now,
      sections: colorSections(edited, sections),
      ...changes,
    };
    if (areAlike(edited, sections)) {
      return setPick({ on: present, id: next.selectedId });
    }
    set(now);
    set(next, isNewStep);
    return next;
  };

  const moveEdge = (edge, edited) => {
    const closes = edge === 'endCount' && selectedId === present.openId;
    edit(edited, closes ? { openId: null } : {});
  };

  const cut = (ms) => {
    const eight = Math.max(0, nearestEight(song.beatMap, ms));
    const { durationMs } = song;
    const {
      sections: edited,
      made,
      openId,
    } = cutDraftAt(present, eight, { durationMs, reached, eights, newId });
    edit(edited, { selectedId: made.id, openId });
  };

  const add = (ms) => {
    const eight = eightAtTime(song.beatMap, ms);
    const added = addSection(sections, eight, { eights, newId });
    edit(added.sections, { selectedId: added.made.id });
  };

  const remove = () => {
    const index = sections.indexOf(selected);
    const neighbour = sections[index - 1] ?? sections[index + 1];
    edit(
      sections.filter((section) => section !== selected),
      { selectedId: neighbour?.id },
    );
  };

  const rename = (name, options) =>
    edit(changeSection(sections, selected, { name }), options);

  // A name goes into the map letter by letter, and is undone as one step.
  const type = (name) => {
    const isNewStep =
      lastTyped.current !== present || present.selectedId !== selectedId;
    lastTyped.current = rename(name, { isNewStep });
  };

  const orSayWhyNot = (action) => (value) => {
    try {
      action(value);
    } catch (error) {
      showMessage(describeError(t, error));
    }
  };

  // The history too, so that a name that was replaced is still on offer.
  const names = [...past, ...future]
    .flatMap((step) => byId(step.sections, step.selectedId) ?? [])
    .concat(sections)
    .map(({ name }) => name);

  return {
    sections,
    selected,
    extent,
    history,
    /** Changes with each edit, but not as an open section grows. */
    revision: present,
    ownNames: ownNamesAmong(names, song.dance),
    isChanged: !areAlike(sections, saved),
    select: ({ id }) => setPick({ on: present, id }),
    reach: (eight) => setReached((before) => Math.max(before, eight)),
    cut: orSayWhyNot(cut),
    add: orSayWhyNot(add),
    trim: orSayWhyNot((trim) => edit(applyTrim(sections, trim, newId))),
    remove,
    rename,
    type,
    step: (edge, step) =>
      canStepEdge(selected, edge, step, eights) &&
      moveEdge(edge, stepEdge(sections, selected, edge, step)),
    drag: (edge, eight) =>
      moveEdge(edge, dragEdge(sections, selected, edge, eight, eights)),
  };
};
