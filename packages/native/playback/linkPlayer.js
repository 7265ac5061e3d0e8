import { createTapClock } from '@unocho/core/clock';
import { onAppActiveChange } from '../device/appActive';
import { followOnLockScreen } from './lockScreen';
import {
  registerPlayer,
  unregisterPlayer,
  pauseOtherPlayers,
} from './openPlayers';
import { createPlayerState, EMPTY_PLAYER } from './playerState';

// Below this, the two clocks differ by their rounding.
const SHORTEST_SLEEP_MS = 20;

const wallLeadMs = () => Date.now() - performance.now();

/** A silent player for a song in another app: a clock that a tap starts. */
export const createLinkPlayer = ({ onLockScreen = false } = {}) => {
  const { getState, setState, subscribe, is, jump } = createPlayerState();
  const clock = createTapClock();
  const heardAt = (atMs = performance.now()) => clock.timeAt(atMs);
  let stopWatchingApp;

  // performance.now() stands still while a phone sleeps, and the song does not.
  const watchForSleep = () => {
    const leadMs = wallLeadMs();
    stopWatchingApp?.();
    stopWatchingApp = onAppActiveChange(() => {
      const sleptMs = wallLeadMs() - leadMs;
      if (sleptMs > SHORTEST_SLEEP_MS) seek(heardAt() + sleptMs);
    });
  };

  const startAt = (ms, atMs = performance.now()) => {
    pauseOtherPlayers(player);
    clock.start(ms, atMs);
    watchForSleep();
    jump({ status: 'playing' });
  };

  const stopAt = (ms) => {
    stopWatchingApp?.();
    clock.stopAt(ms);
  };

  const play = () => {
    if (!is('playing')) startAt(heardAt());
  };

  const pause = () => {
    if (!is('playing')) return;
    stopAt(heardAt());
    setState({ status: 'paused' });
  };

  const seek = (ms) => {
    if (is('playing')) return startAt(ms);
    stopAt(ms);
    jump();
  };

  const player = {
    getState,
    subscribe,
    clock,
    // Whoever tapped had already heard the sound, so no latency applies.
    heardAt,
    tappedAt: heardAt,
    load: ({ song }, { fromMs = 0 } = {}) => {
      registerPlayer(player);
      stopAt(fromMs);
      jump({ status: 'paused', source: { song }, durationMs: song.durationMs });
    },
    /** The song was at `ms` at the instant `atMs`, and is playing on. */
    startAt,
    play,
    pause,
    toggle: () => (is('playing') ? pause() : play()),
    seek,
    release: () => {
      stopAt(0);
      unregisterPlayer(player);
      setState(EMPTY_PLAYER);
    },
  };
  if (onLockScreen)
    followOnLockScreen(player, {
      isLink: true,
      isPlaying: () => is('playing'),
    });
  return player;
};
