import { createTapClock } from '@unocho/core/clock';
import { AppState } from 'react-native';
import { enterStage, leaveStage, takeStage } from './stage';
import { createTrackState, EMPTY_TRACK } from './trackState';

// Below this, the two clocks differ by their rounding.
const SHORTEST_SLEEP_MS = 20;

const wallLeadMs = () => Date.now() - performance.now();

/** A song that plays in another app, with the face of a track. */
export const createTapTrack = () => {
  const { getState, setState, subscribe, is, jump } = createTrackState();
  const clock = createTapClock();
  const heardAt = (atMs = performance.now()) => clock.timeAt(atMs);
  let appWatch;

  // performance.now() stands still while a phone sleeps, and the song does not.
  const watchForSleep = () => {
    const leadMs = wallLeadMs();
    appWatch?.remove();
    appWatch = AppState.addEventListener('change', () => {
      const sleptMs = wallLeadMs() - leadMs;
      if (sleptMs > SHORTEST_SLEEP_MS) seek(heardAt() + sleptMs);
    });
  };

  const startAt = (ms, atMs = performance.now()) => {
    takeStage(track);
    clock.start(ms, atMs);
    watchForSleep();
    jump({ status: 'playing' });
  };

  const stopAt = (ms) => {
    appWatch?.remove();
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

  const track = {
    getState,
    subscribe,
    clock,
    // Whoever tapped had already heard the sound, so no latency applies.
    heardAt,
    load: ({ song }, { fromMs = 0 } = {}) => {
      enterStage(track);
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
      leaveStage(track);
      setState(EMPTY_TRACK);
    },
  };
  return track;
};
