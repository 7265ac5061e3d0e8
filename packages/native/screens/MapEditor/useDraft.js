import {
  draftOfSections,
  editDraft,
  extentOf,
  grownTo,
  isSameMap,
  ownNamesIn,
  selectedIn,
  suggestedIn,
} from '@unocho/core/sections';
import { useRef, useState } from 'react';
import { newId } from '../../device/ids';
import { useHistory } from '../../hooks/useHistory';
import { useSteadyHandler } from '../../hooks/useSteadyHandler';
import { showError } from '../../stores/dialogs';

/** A song's map as it is being edited, with undo. `edit` takes an action of `editDraft`. */
export const useDraft = (song) => {
  const [saved] = useState(song.sections);
  const { past, present, future, set, history } = useHistory(
    draftOfSections(saved),
  );
  // Selecting and listening are no edits, so they must not cost the steps to redo.
  const [pick, setPick] = useState({});
  const [reached, setReached] = useState(0);
  const lastTyped = useRef(null);

  const sections = grownTo(present, reached);
  const selectedId = pick.on === present ? pick.id : present.selectedId;
  const draft = { ...present, sections, selectedId, reached };

  const apply = (action) => {
    const next = editDraft(draft, action, { song, newId });
    if (next.reached !== reached) setReached(next.reached);
    if (isSameMap(next.sections, sections) && next.leastEnd === draft.leastEnd)
      return setPick({ on: present, id: next.selectedId });

    // A name goes into the map letter by letter, and is undone as one step.
    const wasTyping =
      lastTyped.current === present && present.selectedId === selectedId;
    lastTyped.current = action.isTyped ? next : null;
    // Undo comes back to the map as it looks now, with this selection.
    set(draft);
    set(next, !(wasTyping && action.isTyped));
  };
  const edit = useSteadyHandler((action) => {
    try {
      apply(action);
    } catch (error) {
      showError(error);
    }
  });

  return {
    sections,
    selected: selectedIn(draft),
    suggested: suggestedIn(draft),
    extent: extentOf(song, sections, reached),
    ownNames: ownNamesIn(draft, [...past, ...future], song.dance),
    isChanged: !isSameMap(sections, saved),
    /** Changes with each edit, but not as an open section grows. */
    revision: present,
    history,
    edit,
    // A listen that began past the map's end says nothing about that end.
    reach: (eight, joined) =>
      setReached((before) =>
        joined > before ? before : Math.max(before, eight),
      ),
  };
};
