import { nearestEight, timeOfEight } from '@unocho/core/beats';
import { countEndMs, isCounting } from '@unocho/core/counting';
import { joinEightFrom } from '@unocho/core/joining';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useFrameValue } from '../../hooks/useFrameValue';
import { useSongPlayer } from '../../hooks/usePlayer';
import { closeCountAlong } from '../../stores/countAlong/session';
import { mapTimeNow, useCountAlong } from '../../stores/countAlong/state';

// Cuts are made where the editor's player is, so it must be the one that is heard.
const takeOverFromDock = (songId, player) => {
  const session = useCountAlong.getState();
  if (session.song?.id !== songId) return;
  player.seek(Math.max(0, mapTimeNow()));
  if (isCounting(session)) player.play();
  closeCountAlong();
};

/**
 * The song's player, as the editor moves it. `onReach(eight, joined)` hears how
 * far a song in another app has played, and from which eight.
 */
export const useEditorPlayback = (song, onReach) => {
  const playback = useSongPlayer(song);
  const { player, isPlaying } = playback;
  const isLink = song.source === 'link';
  const isFollowingApp = isLink && isPlaying;
  const joinedEight = useRef(0);
  useEffect(() => takeOverFromDock(song.id, player), [song.id, player]);

  const eightNear = (ms) => Math.max(0, nearestEight(song.beatMap, ms));
  const heardMs = () => Math.min(player.heardAt(), countEndMs(song));
  // A tap-started clock waits on a 1, since a 1 is what the user will tap.
  const cue = (ms) => player.seek(timeOfEight(song.beatMap, eightNear(ms)));
  const stop = () => {
    player.pause();
    cue(heardMs());
  };

  const eight = useFrameValue(
    () => (isLink ? eightNear(heardMs()) : 0),
    isFollowingApp,
  );
  // The song may go on past the end of its map so far.
  const cueEight = Math.max(eight, joinEightFrom(song, eight));
  const cueMs = timeOfEight(song.beatMap, cueEight);
  const isOver = useFrameValue(
    () => isFollowingApp && heardMs() >= countEndMs(song),
    isFollowingApp,
  );
  const onProgress = useEffectEvent(() => {
    onReach(eight, joinedEight.current);
    if (isOver) stop();
  });
  useEffect(() => {
    if (isFollowingApp) onProgress();
  }, [eight, isOver, isFollowingApp]);

  const seek = (ms) => {
    if (!isLink) player.seek(Math.max(0, Math.min(ms, countEndMs(song))));
    // The other app would play on, and the user would lose their place in it.
    else if (!isPlaying) cue(ms);
  };
  const join = (atMs) => {
    joinedEight.current = cueEight;
    player.startAt(cueMs, atMs);
  };

  return { ...playback, isLink, cueMs, seek, stop, join };
};
