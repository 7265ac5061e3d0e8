import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { loadSongOutline } from './songAudio';
import { createTapTrack } from './tapTrack';
import { createTrack } from './track';

const useScreenTrack = (create) => {
  const track = useMemo(() => create(), [create]);
  const state = useSyncExternalStore(track.subscribe, track.getState);
  // Not useNavigation, which throws in a sheet that is drawn outside its screen.
  const navigation = useContext(NavigationContext);
  useEffect(
    () => navigation?.addListener('blur', track.pause),
    [navigation, track],
  );
  useEffect(() => track.release, [track]);
  return { track, ...state, isPlaying: state.status === 'playing' };
};

/** An empty track that pauses when its screen is left, and goes with it. */
export const useTrack = () => useScreenTrack(createTrack);

/** A track with a song on it: its file, or a tap-started clock for a link. */
export const useSongTrack = (song) => {
  const create = song.source === 'link' ? createTapTrack : createTrack;
  const result = useScreenTrack(create);
  const load = useEffectEvent(() => result.track.load({ song }));
  useEffect(() => {
    load();
  }, [song.id, song.fileUri]);
  return result;
};

const NO_OUTLINE = { mono: null, peaks: null, problem: null };

/** `{ mono, peaks, problem }`: all null while it decodes, and with no file. */
export const useSongOutline = (song) => {
  const [outline, setOutline] = useState(NO_OUTLINE);
  const load = useEffectEvent(() => loadSongOutline(song));
  useEffect(() => {
    if (!song.fileUri) return;
    let isWanted = true;
    load()
      .catch((problem) => ({ problem }))
      .then((found) => isWanted && setOutline({ ...NO_OUTLINE, ...found }));
    return () => {
      isWanted = false;
      setOutline(NO_OUTLINE);
    };
  }, [song.fileUri]);
  return outline;
};
