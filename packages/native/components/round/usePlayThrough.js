import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { onAppActiveChange } from '../../device/appActive';
import { useAwake } from '../../hooks/useAwake';
import { usePlayer } from '../../hooks/usePlayer';

const ENDINGS = { ended: 'ended', paused: 'interrupted', failed: 'failed' };

/**
 * Plays a wav once, from mounting. `onEnd({ status, problem, heardMs })` is
 * called once, with 'ended', 'stopped', 'interrupted' or 'failed'.
 */
export const usePlayThrough = ({ makeWav, rate = 1, onEnd }) => {
  const { player, status, problem } = usePlayer();
  const navigation = useNavigation();
  const isOver = useRef(false);
  useAwake();

  const end = (ending) => {
    if (isOver.current) return;
    isOver.current = true;
    const heardMs = player.heardAt();
    player.pause();
    onEnd({ status: ending, problem, heardMs });
  };
  const endUnasked = useEffectEvent(end);
  const begin = useEffectEvent(() => {
    player.setRate(rate);
    player.load({ wav: makeWav() }, { plays: true });
  });

  useEffect(() => {
    begin();
    // The sound would play on in the background, where nobody can tap.
    return onAppActiveChange(
      (isActive) => isActive || endUnasked('interrupted'),
    );
  }, []);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => endUnasked('interrupted')),
    [navigation],
  );

  useEffect(() => {
    if (status in ENDINGS) endUnasked(ENDINGS[status]);
  }, [status]);

  const isLoading = status === 'empty' || status === 'loading';
  const stop = () => end('stopped');
  return { player, isLoading, stop };
};
