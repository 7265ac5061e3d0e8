import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { createTapTrack } from '../playback/tapTrack';
import { createTrack } from '../playback/track';
import { readLatencyMs } from '../stores/profile';

const createFileTrack = () => createTrack({ readLatencyMs });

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
export const useTrack = () => useScreenTrack(createFileTrack);

/** A track with a song on it: its file, or a tap-started clock for a link. */
export const useSongTrack = (song) => {
  const create = song.source === 'link' ? createTapTrack : createFileTrack;
  const result = useScreenTrack(create);
  const load = useEffectEvent(() => result.track.load({ song }));
  useEffect(() => {
    load();
  }, [song.id, song.fileUri]);
  return result;
};
