import { createPlayerClock } from '@unocho/core/clock';
import { clamp } from '@unocho/core/numbers';
import {
  createNativePlayer,
  createPlayerWithoutHeadset,
} from '../device/nativePlayer';
import { stretchLeadMs } from '../device/playerTraits';
import { runDueTimers, setTimer } from './timers';
import { openSource } from './sources';

// Reading the position blocks on Android, so it is brisk only while it matters.
const BRISK_POLL_MS = 8;
const STEADY_POLL_MS = 150;
const SETTLING_MS = 400;
const LONGEST_START_MS = 2000;
const LONGEST_STALL_MS = 10_000;
const LONGEST_LOAD_MS = 20_000;
const END_SLACK_MS = 20;
// More than a player and its clock ever differ by themselves.
const FAR_MS = 1000;

/**
 * A deck is one file on one of the system's players, with a clock that follows
 * it. A player has two while it changes file. `deck.onEvent` hears what the app
 * did not ask for: 'paused', 'playing', 'moved', 'ended' and 'failed'.
 */
const createDeck = (file, createNative, onLoaded) => {
  const clock = createPlayerClock();
  let isPlaying = false;
  let isReleased = false;
  let speed = 1;
  let seeksPending = 0;
  let hasMoved = false;
  let stillSinceMs = 0;
  let briskUntilMs = 0;
  let cancelPoll;

  const stopFollowing = () => {
    isPlaying = false;
    cancelPoll?.();
    if (!seeksPending) clock.stop(native.positionMs(), performance.now());
  };

  const stopBecause = (event, cause) => {
    stopFollowing();
    deck.onEvent(event, cause);
  };

  const hasGivenUp = (stillMs) =>
    stillMs > LONGEST_STALL_MS ||
    (stillMs > LONGEST_START_MS && !native.isPlaying());

  const poll = () => {
    const positionMs = native.positionMs();
    const nowMs = performance.now();
    if (!seeksPending) clock.observe(positionMs, nowMs);
    if (clock.isRunning()) {
      hasMoved = true;
      stillSinceMs = nowMs;
    } else if (hasMoved && positionMs >= deck.durationMs - END_SLACK_MS) {
      return finish();
    } else if (hasMoved && !native.isPlaying()) {
      return stopBecause('paused');
    } else if (hasGivenUp(nowMs - stillSinceMs)) {
      native.pause();
      return stopBecause('paused');
    } else {
      briskUntilMs = nowMs + SETTLING_MS;
    }
    const isBrisk = nowMs < briskUntilMs;
    cancelPoll = setTimer(poll, isBrisk ? BRISK_POLL_MS : STEADY_POLL_MS);
  };

  const follow = () => {
    isPlaying = true;
    hasMoved = clock.isRunning();
    stillSinceMs = performance.now();
    briskUntilMs = stillSinceMs + SETTLING_MS;
    cancelPoll?.();
    cancelPoll = setTimer(poll, BRISK_POLL_MS);
  };

  const finish = () => {
    // Unpaused, Android's player would set off again at the next seek.
    native.pause();
    stopFollowing();
    clock.jumpTo(deck.durationMs);
    deck.onEvent('ended');
  };

  // An event may be stale by the time that it arrives, so the player is asked.
  const onStatus = ({ error, isLoaded, didJustFinish, playing }) => {
    if (error) {
      onLoaded(new Error(error));
      stopBecause('failed', new Error(error));
    } else if (!deck.durationMs) {
      if (isLoaded) onLoaded();
    } else if (!seeksPending) {
      if (isPlaying && didJustFinish && isAtEnd()) finish();
      else if (playing !== isPlaying && playing === native.isPlaying()) {
        noticeOutsideChange(playing);
      } else if (!isPlaying) noticeOutsideSeek();
    }
    runDueTimers();
  };

  const isAtEnd = () => native.positionMs() > deck.durationMs - FAR_MS;

  const noticeOutsideChange = (playing) => {
    if (playing) {
      native.retakeFocus();
      // After a call, iOS resumes at full speed.
      if (speed !== 1) native.setRate(speed);
      follow();
      deck.onEvent('playing');
    } else if (hasMoved) stopBecause('paused');
  };

  const noticeOutsideSeek = () => {
    const positionMs = native.positionMs();
    if (Math.abs(positionMs - clock.timeAt(performance.now())) < FAR_MS) return;
    clock.jumpTo(positionMs);
    deck.onEvent('moved');
  };

  const native = createNative(file.uri, onStatus);

  const deck = {
    clock,
    file,
    durationMs: 0,
    seeksRoughly: Boolean(file.seeksRoughly),
    onEvent: () => {},
    isReleased: () => isReleased,
    setVolume: native.setVolume,
    showOnLockScreen: native.showOnLockScreen,
    play: () => {
      native.play();
      follow();
    },
    pause: () => {
      native.pause();
      if (isPlaying) stopFollowing();
    },
    seek: async (ms) => {
      const targetMs = clamp(ms, 0, deck.durationMs);
      clock.jumpTo(targetMs);
      if (isPlaying) follow();
      seeksPending++;
      await native.seek(targetMs).catch((cause) => {
        if (!isReleased) stopBecause('failed', cause);
      });
      seeksPending--;
      if (isPlaying && !isReleased) native.retakeFocus();
    },
    setRate: (rate) => {
      speed = rate;
      native.setRate(rate);
      clock.setRate(rate, performance.now(), stretchLeadMs(rate));
      if (isPlaying) follow();
    },
    bendRate: (rate) => {
      native.bendRate(rate);
      clock.setRate(rate, performance.now());
      if (isPlaying) follow();
    },
    release: () => {
      if (isReleased) return;
      isReleased = true;
      cancelPoll?.();
      native.release();
      file.close?.();
    },
  };
  return { deck, native };
};

/** A deck with the source loaded, paused at its start. */
export const openDeck = async (source, { takesHeadset, isWanted } = {}) => {
  const file = await openSource(source, isWanted);
  const create = takesHeadset ? createNativePlayer : createPlayerWithoutHeadset;
  let onLoaded;
  const loading = new Promise((resolve) => (onLoaded = resolve));
  const { deck, native } = createDeck(file, create, onLoaded);
  if (native.isLoaded()) onLoaded();
  const giveUp = () => onLoaded(new Error('The player never loaded'));
  const error = await loading.finally(setTimer(giveUp, LONGEST_LOAD_MS));
  if (error) {
    deck.release();
    throw error;
  }
  deck.durationMs = file.durationMs || native.durationMs() || Infinity;
  return deck;
};
