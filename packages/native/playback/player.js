import { soundDelayOf, withLatency } from '@unocho/core/clock';
import { logError } from '../device/errorLog';
import { enterAudioMode } from './audioMode';
import { prepareCrossOver } from './crossOver';
import { openDeck } from './deck';
import { followOnLockScreen } from './lockScreen';
import {
  registerPlayer,
  unregisterPlayer,
  pauseOtherPlayers,
} from './openPlayers';
import {
  asPlaybackProblem,
  createPlayerState,
  EMPTY_PLAYER,
} from './playerState';

// The sound goes into a file, and is too large to keep as well.
const withoutSound = ({ wav, strokes, ...rest }) => rest;

/**
 * Plays a song or a rendered wav. A player holds its controls (`load`, `play`,
 * `pause`, `seek`, `switchTo`…), its place (`heardAt`, `clock`) and a state of
 * `{ status, problem, source, durationMs, rate, seeksRoughly, jumpCount }`.
 * With `onLockScreen`, its song shows there. `mayResume` says whether the headset
 * or the end of a call may start it again.
 */
export const createPlayer = ({
  readLatencyMs,
  onLockScreen = false,
  mayResume = () => true,
}) => {
  const { getState, setState, subscribe, is, jump } = createPlayerState();
  let deck = null;
  // Where and whether to start, while there is no deck yet to be told.
  let cue = { ms: 0, plays: false };
  // Each load or switch outdates the one before it.
  let turn = 0;

  const clock = {
    timeAt: (atMs) =>
      deck ? Math.min(deck.clock.timeAt(atMs), deck.durationMs) : cue.ms,
    isRunning: () => Boolean(deck?.clock.isRunning()),
  };
  const heard = withLatency(clock, () => soundDelayOf(readLatencyMs()));
  const tapped = withLatency(clock, readLatencyMs);

  const eject = () => {
    deck?.release();
    deck = null;
    return ++turn;
  };

  const fail = (cause) => {
    cue = { ms: clock.timeAt(performance.now()), plays: false };
    eject();
    setState({ status: 'failed', problem: asPlaybackProblem(cause) });
  };

  const onDeckEvent = (event, cause) => {
    if (event === 'failed') fail(cause);
    else if (event === 'moved') jump({ status: 'paused' });
    else if (event !== 'playing') setState({ status: event });
    else if (!mayResume()) deck.pause();
    else {
      pauseOtherPlayers(player);
      setState({ status: 'playing' });
    }
  };

  /** Resolves with a deck, or with null if a later turn has begun. */
  const openOnTurn = async (source, myTurn) => {
    const isWanted = () => myTurn === turn;
    try {
      const takesHeadset = !onLockScreen;
      const opened = await openDeck(source, { takesHeadset, isWanted });
      if (isWanted()) return opened;
      opened.release();
    } catch (error) {
      if (isWanted()) throw error;
    }
    return null;
  };

  const insert = (opened) => {
    deck = opened;
    deck.onEvent = onDeckEvent;
    deck.setVolume(1);
  };

  // iOS refuses to start a player during a call. Play works again after it.
  const onRefused = (error) => {
    logError(error);
    pause();
  };

  const play = async () => {
    if (is('empty') || is('failed') || is('playing')) return;
    pauseOtherPlayers(player);
    cue.plays = true;
    if (!deck) return;
    if (clock.timeAt(performance.now()) >= deck.durationMs) seek(0);
    setState({ status: 'playing' });
    try {
      await enterAudioMode({ mixes: false });
      if (!is('playing')) return;
      deck.play();
    } catch (error) {
      onRefused(error);
    }
  };

  const pause = () => {
    cue.plays = false;
    if (!is('playing')) return;
    deck.pause();
    setState({ status: 'paused' });
  };

  const seek = async (ms) => {
    cue.ms = Math.max(0, ms);
    const seeking = deck?.seek(ms);
    jump(is('ended') && { status: 'paused' });
    await seeking;
  };

  const load = async (source, { fromMs = 0, plays = false } = {}) => {
    const myTurn = eject();
    cue = { ms: Math.max(0, fromMs), plays };
    (plays ? pauseOtherPlayers : registerPlayer)(player);
    jump({ ...EMPTY_PLAYER, status: 'loading', source: withoutSound(source) });
    const opened = await openOnTurn(source, myTurn).catch(fail);
    if (myTurn !== turn) return opened?.release();
    insert(opened);
    deck.setRate(getState().rate);
    if (cue.ms) deck.seek(cue.ms);
    const { durationMs, seeksRoughly } = deck;
    setState({ durationMs, seeksRoughly });
    if (cue.plays) await play();
    else setState({ status: 'paused' });
  };

  // A pause, a seek or a change of speed spoils the aim, so it is taken again.
  const lineUp = async (next, { isStillOn, ...timing }) => {
    let aimedFor;
    while (isStillOn() && aimedFor !== getState()) {
      const state = (aimedFor = getState());
      const { rate } = state;
      const isWanted = () => isStillOn() && getState() === state;
      next.pause();
      next.setRate(rate);
      const aim = { ...timing, rate, isWanted };
      if (is('playing'))
        await prepareCrossOver(deck, next, aim).catch(onRefused);
      else await next.seek(timing.placeOf(clock.timeAt(performance.now())));
    }
  };

  const crossTo = async (source, { placeOf = (ms) => ms, atMs, byMs } = {}) => {
    const fromMs = placeOf(clock.timeAt(performance.now()));
    if (!deck) return load(source, { fromMs, plays: cue.plays });
    const myTurn = ++turn;
    const asked = getState();
    const isLoop = source.song && source === asked.source;
    const next = await openOnTurn(
      isLoop ? { file: deck.file } : source,
      myTurn,
    );
    if (!next) return;

    // Android sends the headset's Pause to the deck that started last.
    next.onEvent = (event) => event === 'paused' && pause();
    // A crossing that was set for a time is called off by any change.
    const isStillOn = () =>
      myTurn === turn && (atMs === undefined || getState() === asked);
    await lineUp(next, { placeOf, atMs, byMs, isStillOn });
    if (!isStillOn()) return next.release();

    const previous = deck;
    const earlierTimeAt = (at) => placeOf(previous.clock.timeAt(at));
    next.clock.inherit(earlierTimeAt, performance.now());
    insert(next);
    previous.setVolume(0);
    previous.release();
    const { durationMs, seeksRoughly } = next;
    jump({ durationMs, seeksRoughly, source: withoutSound(source) });
  };

  const player = {
    getState,
    subscribe,
    clock,
    heardAt: (atMs = performance.now()) => heard.timeAt(atMs),
    tappedAt: (atMs = performance.now()) => tapped.timeAt(atMs),
    load,
    /** Resolves with a problem if the new source fails. The old one plays on. */
    switchTo: (source, timing) =>
      crossTo(source, timing).catch(asPlaybackProblem),
    play,
    pause,
    toggle: () => (is('playing') ? pause() : play()),
    seek,
    /** Calls off a switch that has not crossed yet. */
    cancelSwitch: () => {
      if (deck) turn++;
    },
    setRate: (rate) => {
      deck?.setRate(rate);
      setState({ rate });
    },
    release: () => {
      eject();
      cue = { ms: 0, plays: false };
      unregisterPlayer(player);
      setState(EMPTY_PLAYER);
    },
  };
  if (onLockScreen) {
    followOnLockScreen(player, {
      readDeck: () => deck,
      isPlaying: () => is('playing') || (is('loading') && cue.plays),
    });
  }
  return player;
};
