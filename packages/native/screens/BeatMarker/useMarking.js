import {
  addRepair,
  continuesRun,
  draftOf,
  hasOne,
  isTapped,
  markingOf,
  newDraft,
} from '@unocho/core/marking';
import { useLayoutEffect, useMemo, useRef } from 'react';
import { useHistory } from '../../hooks/useHistory';
import { useProfile } from '../../stores/profile';
import { useAnalysis } from './useAnalysis';

const useDraft = (song) => {
  const { present: draft, set, history } = useHistory(draftOf(song));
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
  return { draft, edit, history };
};

/**
 * The `marking` that every part of Beat Marker is given. It is what `markingOf`
 * returns, and also
 * - the `analysis` of the song's sound;
 * - `lateMs`, a steady delay in the taps that has not been kept as calibration;
 * - `edit(change, ...values)`, `repair(kind, values)`, `clear` and `history`,
 *   which change the draft.
 *
 * While `isTapping`, the band is not followed until the user gives a 1, so that
 * a tap costs next to nothing.
 */
export const useMarking = (song, { isTapping }) => {
  const { draft, edit, history } = useDraft(song);
  const { taps, oneMs, scale } = draft;
  const isMarked = isTapped(draft) && (hasOne(draft) || !isTapping);
  const analysis = useAnalysis(
    song,
    useMemo(
      () => (isMarked ? { taps, oneMs, scale } : null),
      [isMarked, taps, oneMs, scale],
    ),
  );
  const latencyMs = useProfile((profile) => profile.latencyMs);
  const tapDelayMs = analysis.followed?.tapDelayMs ?? 0;
  return {
    ...markingOf(song, draft, analysis),
    analysis,
    lateMs: latencyMs === draft.latencyMs ? tapDelayMs : 0,
    edit,
    repair: (kind, values) => edit(addRepair, { kind, ...values }),
    clear: () => edit(() => newDraft()),
    history,
  };
};
