import { NavigationContext } from '@react-navigation/native';
import {
  useContext,
  useEffect,
  useEffectEvent,
  useMemo,
  useSyncExternalStore,
} from 'react';
import { createLinkPlayer } from '../playback/linkPlayer';
import { createPlayer } from '../playback/player';
import { readLatencyMs } from '../stores/profile';

const createFilePlayer = (options) =>
  createPlayer({ readLatencyMs, ...options });

// Screens call what this gives a `playback`: the player, its state and `isPlaying`.
const useScreenPlayer = (create) => {
  // Not useNavigation, which throws in a sheet that is drawn outside its screen.
  const navigation = useContext(NavigationContext);
  const player = useMemo(
    () => create({ mayResume: () => navigation?.isFocused() ?? true }),
    [create, navigation],
  );
  const state = useSyncExternalStore(player.subscribe, player.getState);
  useEffect(
    () => navigation?.addListener('blur', player.pause),
    [navigation, player],
  );
  useEffect(() => player.release, [player]);
  return { player, ...state, isPlaying: state.status === 'playing' };
};

/** An empty player that pauses when its screen is left, and goes with it. */
export const usePlayer = () => useScreenPlayer(createFilePlayer);

/** A player with a song on it: its file, or a tap-started clock for a link. */
export const useSongPlayer = (song) => {
  const create = song.source === 'link' ? createLinkPlayer : createFilePlayer;
  const result = useScreenPlayer(create);
  const load = useEffectEvent(() => result.player.load({ song }));
  useEffect(() => {
    load();
  }, [song.id, song.fileUri]);
  return result;
};
