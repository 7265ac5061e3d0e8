import { sectionSpan } from '@unocho/core/songs';
import { followPx, reveal, revealSpan, scrollBy } from '@unocho/core/timeline';
import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';
import { useAnimatedReaction, useReducedMotion } from 'react-native-reanimated';

/** Keeps the playhead in view as the song plays, and finds it after a jump. */
export const useFollowPlayhead = (
  { view, isHeld, move },
  { player, isPlaying, jumpCount },
  heardMs,
) => {
  const turnsPages = useReducedMotion();
  useLayoutEffect(
    () => move(reveal, player.heardAt()),
    [move, player, jumpCount],
  );
  useLayoutEffect(() => {
    if (isPlaying) move(reveal, player.heardAt());
  }, [move, player, isPlaying]);

  useAnimatedReaction(
    () => heardMs.get(),
    (ms, beforeMs) => {
      if (!isPlaying || beforeMs === null || isHeld.get()) return;
      const px = followPx(view.get(), beforeMs, ms, turnsPages);
      if (px) move(scrollBy, px);
    },
  );
};

/** Shows the edge that has moved, or a section that was picked out of sight. */
export const useFollowSelection = ({ move }, song, { selected, revision }) => {
  const shown = useRef(selected);
  const show = useEffectEvent(() => {
    const before = shown.current;
    shown.current = selected;
    if (!selected) return;
    const span = sectionSpan(song, selected);
    if (selected.id !== before?.id) move(revealSpan, span);
    else if (selected.startCount !== before.startCount)
      move(reveal, span.startMs);
    else if (selected.endCount !== before.endCount) move(reveal, span.endMs);
  });
  useEffect(() => show(), [selected?.id, revision]);
};
