import { eightAtTime, nearestEight } from '@unocho/core/beats';
import { describeError, Problem } from '@unocho/core/problems';
import {
  addSection,
  addSuggestions,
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

/**
 * The editor's draft: a song's `sections` as they are edited, the `selected`
 * one, those that are only `suggested`, the timeline's `extent`, the `history`
 * for undo, and a function for each edit.
 */
export const useDraft = (song) => {
  const t = useTranslator();
  const [saved] = useState(song.sections);
  const { past, present, future, set, history } = useHistory({
    sections: saved,
    selectedId: saved[0]?.id,
    leastEnd: null,
  });
  // Picking a section is no edit, so it must not cost the steps to redo.
  const [pick, setPick] = useState({});
  const [reached, setReached] = useState(0);
  const [offered, setOffered] = useState([]);
  const lastTyped = useRef(null);

  const sections = useMemo(() => grownTo(present, reached), [present, reached]);
  const selectedId = pick.on === present ? pick.id : present.selectedId;
  const selected = byId(sections, selectedId);
  const extent = extentOf(song, sections, reached);
  const { eights } = extent;
  // A suggestion that the user has changed is their own.
  const suggested = sections.filter((section) => {
    const offer = byId(offered, section.id);
    return offer && areAlike([section], [offer]);
  });

  const edit = (edited, { isNewStep = true, ...changes } = {}) => {
    // Undo comes back to the map as it looks now, with this selection.
    const now = { sections, selectedId, leastEnd: present.leastEnd };
    const next = {
      ...now,
      sections: colorSections(edited, sections),
      ...changes,
    };
    if (areAlike(edited, sections) && next.leastEnd === now.leastEnd) {
      return setPick({ on: present, id: next.selectedId });
    }
    set(now);
    set(next, isNewStep);
    return next;
  };

  const moveEdge = (edge, edited) => {
    const closes = edge === 'endCount' && selected === sections.at(-1);
    edit(edited, closes ? { leastEnd: null } : {});
  };

  const cut = (ms, isListening) => {
    const eight = Math.max(0, nearestEight(song.beatMap, ms));
    const { durationMs } = song;
    const after = cutDraftAt(present, eight, {
      durationMs,
      isListening,
      reached,
      eights,
      newId,
    });
    setReached(after.reached);
    edit(after.sections, {
      selectedId: after.made.id,
      leastEnd: after.leastEnd,
    });
  };

  const suggest = (found) => {
    const { sections: filled, added } = addSuggestions(sections, found, newId);
    if (!added.length) throw new Problem('editor.problems.noRoom');
    setOffered([...offered, ...added]);
    edit(filled, { selectedId: added[0].id });
  };

  const decline = () => {
    const own = sections.filter((section) => !suggested.includes(section));
    edit(own, { selectedId: own[0]?.id });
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

  const orSayWhyNot =
    (action) =>
    (...values) => {
      try {
        action(...values);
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
    suggested,
    extent,
    history,
    /** Changes with each edit, but not as an open section grows. */
    revision: present,
    ownNames: ownNamesAmong(names, song.dance),
    isChanged: !areAlike(sections, saved),
    select: ({ id }) => setPick({ on: present, id }),
    // A listen that began past the map's end says nothing about that end.
    reach: (eight, joined) =>
      setReached((before) =>
        joined > before ? before : Math.max(before, eight),
      ),
    cut: orSayWhyNot(cut),
    add: orSayWhyNot(add),
    suggest: orSayWhyNot(suggest),
    decline,
    trim: (trimmed) => edit(changeSection(sections, trimmed, trimmed)),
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
