import { useNavigation } from '@react-navigation/native';
import { hasOne, withNewBeats } from '@unocho/core/marking';
import { useEffect, useEffectEvent, useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSaveMap } from '../../hooks/useSaveMap';

/** Save, which waits for the follower, so that haste never costs its work. */
export const useSaveBeats = (song, marking) => {
  const { draft, beatMap, isSettled, isOutOfRange } = marking;
  const navigation = useNavigation();
  const allowLeaving = useLeaveGuard(marking.hasWork);
  // An edit while Save waits calls it off.
  const [askedFor, setAskedFor] = useState(null);
  const isAsked = askedFor === draft;
  if (askedFor && !isAsked) setAskedFor(null);

  const saveMap = useSaveMap(song);
  const saving = useAction(async () => {
    // A failed write is shown by every screen, and the draft stays.
    if (!(await saveMap((stored) => withNewBeats(stored, beatMap)))) return;
    allowLeaving();
    navigation.popTo('SongDetail', { songId: song.id });
  });
  const save = useEffectEvent(() => saving.run().then(() => setAskedFor(null)));
  useEffect(() => {
    if (isAsked && isSettled) save();
  }, [isAsked, isSettled]);

  return {
    error: saving.error,
    isBusy: isAsked,
    isAllowed: hasOne(draft) && !isOutOfRange,
    run: () => setAskedFor(draft),
  };
};
