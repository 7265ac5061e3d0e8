import { soundDelayOf, withLatency } from '@unocho/core/clock';
import { enterAudioMode } from './audioMode';
import { prepareCrossOver } from './crossOver';
import { openDeck } from './deck';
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

// The bytes are in a file by now, and too many to keep.
const withoutWav = ({ wav, ...rest }) => rest;

/**
 * Plays a song or a rendered wav. A player holds its controls (`load`, `play`,
 * `pause`, `seek`, `switchTo`…), its place (`heardAt`, `clock`) and a state of
 * `{ status, problem, source, durationMs, rate, seeksRoughly, jumpCount }`.
 * With `onLockScreen`, its song shows there and can be resumed from there.
 */
export const createPlayer = ({ readLatencyMs, onLockScreen = false }) => {
  const { getState, setState, subscribe, is, jump } = createPlayerState();
  let deck = null;
  let volume = 1;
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

  const showOnLockScreen = () => {
    const { song } = getState().source;
    if (!onLockScreen || !song) return;
    deck.showOnLockScreen({ title: song.title, artist: song.artist ?? '' });
  };

  const onDeckEvent = (event) => {
    if (event === 'failed') fail();
    else if (event === 'moved') jump({ status: 'paused' });
    else if (event !== 'playing') setState({ status: event });
    // After a call the system resumes every player, even a round that is over.
    else if (!onLockScreen) deck.pause();
    else {
      pauseOtherPlayers(player);
      setState({ status: 'playing' });
    }
  };

  const openOnTurn = async (source, myTurn) => {
    try {
      const opened = await openDeck(source);
      if (myTurn === turn) return opened;
      opened.release();
    } catch (error) {
      if (myTurn === turn) fail(error);
    }
    return null;
  };

  const insert = (opened) => {
    deck = opened;
    deck.onEvent = onDeckEvent;
    deck.setVolume(volume);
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
      showOnLockScreen();
    } catch {
      // iOS refuses the audio session during a call. Play works again after it.
      pause();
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
    jump({ ...EMPTY_PLAYER, status: 'loading', source: withoutWav(source) });
    const opened = await openOnTurn(source, myTurn);
    if (!opened) return;
    insert(opened);
    deck.setRate(getState().rate);
    if (cue.ms) deck.seek(cue.ms);
    const { durationMs, seeksRoughly } = deck;
    setState({ durationMs, seeksRoughly });
    if (cue.plays) await play();
    else setState({ status: 'paused' });
  };

  const switchTo = async (source, { placeOf = (ms) => ms, atMs } = {}) => {
    const placeNow = () => placeOf(clock.timeAt(performance.now()));
    if (!deck) return load(source, { fromMs: placeNow(), plays: cue.plays });
    const myTurn = ++turn;
    const asked = getState();
    const isLoop = source.song && source === asked.source;
    const next = await openOnTurn(
      isLoop ? { file: deck.file } : source,
      myTurn,
    );
    if (!next) return;

    // A pause, a seek or a change of speed spoils the aim. A crossing that was
    // set for a time is then called off, and any other is aimed again.
    const isStillOn = () =>
      myTurn === turn && (atMs === undefined || getState() === asked);
    let aimedFor;
    while (isStillOn() && aimedFor !== getState()) {
      const state = (aimedFor = getState());
      const { rate } = state;
      const isWanted = () => isStillOn() && getState() === state;
      next.pause();
      next.setRate(rate);
      const aim = { placeOf, atMs, rate, volume, isWanted };
      if (is('playing')) await prepareCrossOver(deck, next, aim);
      else await next.seek(placeNow());
    }
    if (!isStillOn()) return next.release();

    const previous = deck;
    const earlierTimeAt = (at) => placeOf(previous.clock.timeAt(at));
    next.clock.inherit(earlierTimeAt, performance.now());
    insert(next);
    previous.setVolume(0);
    if (is('playing')) showOnLockScreen();
    previous.release();
    const { durationMs, seeksRoughly } = next;
    jump({ durationMs, seeksRoughly, source: withoutWav(source) });
  };

  const player = {
    getState,
    subscribe,
    clock,
    heardAt: (atMs = performance.now()) => heard.timeAt(atMs),
    tappedAt: (atMs = performance.now()) => tapped.timeAt(atMs),
    load,
    switchTo,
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
    setVolume: (level) => {
      volume = level;
      deck?.setVolume(level);
    },
    release: () => {
      eject();
      cue = { ms: 0, plays: false };
      unregisterPlayer(player);
      setState(EMPTY_PLAYER);
    },
  };
  return player;
};
