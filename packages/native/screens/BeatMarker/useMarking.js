import { isTempoInRange } from '@unocho/core/beats';
import { fitLine, readTaps } from '@unocho/core/following';
import {
  addRepair,
  applyRepairs,
  continuesRun,
  draftOf,
  hasBeats,
  hasOne,
  hasUnsavedWork,
  newDraft,
  scaledBpm,
} from '@unocho/core/marking';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { useHistory } from '../../hooks/useHistory';
import { useFollower } from './useFollower';

const useDraft = (song) => {
  const { past, present: draft, set, history } = useHistory(draftOf(song));
  // Two touches can arrive before the first has been drawn.
  const latest = useRef();
  useLayoutEffect(() => {
    latest.current = draft;
  }, [draft]);
  const edit = (change, ...values) => {
    const before = latest.current;
    latest.current = change(before, ...values);
    set(latest.current, !continuesRun(before, latest.current));
  };
  // One stray tap starts a new draft, with the real work an undo away.
  const hasWork = [...past, draft].some((each) => hasUnsavedWork(each, song));
  return { draft, edit, history, hasWork };
};

/**
 * A song's draft, and the beats that it comes to. While `isTapping`, there are
 * none until the user gives a 1, so that a tap costs next to nothing.
 */
export const useMarking = (song, { isTapping }) => {
  const { draft, edit, history, hasWork } = useDraft(song);
  const { savedMap, taps, oneMs, scale, repairs } = draft;

  const isMarked =
    !savedMap && hasBeats(draft) && (hasOne(draft) || !isTapping);
  const marks = useMemo(
    () => (isMarked ? { taps, oneMs, scale } : null),
    [isMarked, taps, oneMs, scale],
  );
  const follower = useFollower(song, marks);
  const line = useMemo(() => marks && fitLine(marks), [marks]);
  const firstMap = savedMap ?? follower.followed?.beatMap ?? line;
  const beatMap = useMemo(
    () => firstMap && applyRepairs(firstMap, repairs, follower.onsets),
    [firstMap, repairs, follower.onsets],
  );

  const reading = useMemo(() => readTaps(taps), [taps]);
  const bpm = beatMap?.bpm ?? (reading && scaledBpm(reading.bpm, scale));
  return {
    draft,
    history,
    hasWork,
    follower,
    beatMap,
    bpm,
    isSteady: reading?.isSteady,
    isOutOfRange: bpm !== null && !isTempoInRange(bpm),
    isSettled: !(follower.isBusy && hasUnsavedWork(draft, song)),
    edit,
    repair: (kind, values) => edit(addRepair, { kind, ...values }),
    clear: () => edit(() => newDraft()),
  };
};
