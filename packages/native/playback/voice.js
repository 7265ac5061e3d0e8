import { shallow } from 'zustand/shallow';
import { sleep } from './timers';
import { enterAudioMode } from './audioMode';
import { INAUDIBLE, startInStep } from './inStep';
import { openVoiceClip } from './voiceClip';

const FIRST_CHECK_MS = 40;
const LONGEST_START_MS = 600;
const CHECK_EVERY_MS = 600;
const MOST_TRIES = 3;
// Further out than this, the voice is cued again. Nearer, it is eased back.
const OUT_OF_STEP_MS = 22;
// The same, on a device that has just failed to cue it any closer.
const LOST_MS = 120;
const IN_STEP_MS = 4;
// Half a semitone for a moment, which nobody hears in speech.
const EASING = 0.03;

/**
 * The count voice, a player of its own that is held to a clock. With `mixes`, it
 * plays over other apps. `onInterrupted` hears of a call or pulled headphones.
 */
export const createVoice = (clock, { mixes, onInterrupted, onError }) => {
  let clip = null;
  let speaking = null;
  let cueing = null;
  let turn = 0;

  const clipFor = (script) => {
    const ms = clock.timeAt(performance.now());
    if (clip && shallow(clip.script, script) && clip.covers(ms)) return clip;
    if (clip !== speaking?.clip) clip?.release();
    return (clip = openVoiceClip(script, ms));
  };

  const stopSpeaking = () => {
    speaking?.deck.pause();
    if (speaking && speaking.clip !== clip) speaking.clip.release();
    speaking = null;
  };

  const cue = async (deck, targetAt, isWanted) => {
    cueing = deck;
    deck.onEvent = (event, cause) => {
      if (event === 'playing') deck.pause();
      if (event === 'paused') onInterrupted();
      if (event === 'failed') onError(cause);
    };
    deck.bendRate(1);
    if (!clock.isRunning()) {
      // The music is only now starting, so the two can set off together.
      await deck.seek(targetAt(performance.now()));
      if (isWanted()) deck.play();
      return true;
    }
    deck.setVolume(INAUDIBLE);
    for (let tries = 1; tries <= MOST_TRIES && isWanted(); tries++) {
      const aheadMs = await startInStep(deck, targetAt, { rate: 1, isWanted });
      if (Math.abs(aheadMs) < OUT_OF_STEP_MS) return true;
    }
    return false;
  };

  const holdInStep = async (deck, targetAt, mostOffMs, isWanted) => {
    const untilMs = performance.now() + LONGEST_START_MS;
    const areBothRunning = () => clock.isRunning() && deck.clock.isRunning();
    do await sleep(FIRST_CHECK_MS);
    while (!areBothRunning() && performance.now() < untilMs);

    while (isWanted() && clip.covers(clock.timeAt(performance.now()))) {
      const nowMs = performance.now();
      const aheadMs = deck.clock.timeAt(nowMs) - targetAt(nowMs);
      const offMs = clock.isRunning() ? Math.abs(aheadMs) : 0;
      if (offMs > mostOffMs) return;
      if (offMs > IN_STEP_MS) {
        deck.bendRate(1 - Math.sign(aheadMs) * EASING);
        await sleep(offMs / EASING);
        if (isWanted()) deck.bendRate(1);
      }
      await sleep(CHECK_EVERY_MS);
    }
  };

  const speak = async (script, isWanted) => {
    await enterAudioMode({ mixes });
    while (isWanted()) {
      const current = clipFor(script);
      const decks = await current.decks;
      if (!isWanted()) return;
      const deck = decks.find((each) => each !== speaking?.deck);
      const targetAt = (atMs) => current.placeOf(clock.timeAt(atMs));
      const isInStep = await cue(deck, targetAt, isWanted);
      if (!isWanted()) return;
      deck.setVolume(1);
      stopSpeaking();
      speaking = { deck, clip: current };
      cueing = null;
      const mostOffMs = isInStep ? OUT_OF_STEP_MS : LOST_MS;
      await holdInStep(deck, targetAt, mostOffMs, isWanted);
    }
  };

  /**
   * Call whenever the music starts, stops or jumps, or the script changes. A
   * script is `{ beatMap, endMs, rate, language, pattern }`, or null for none.
   */
  const follow = (script, isPlaying) => {
    const myTurn = ++turn;
    const isWanted = () => myTurn === turn;
    cueing?.pause();
    cueing = null;
    // Across a loop's seam the count runs on, so the old deck may finish its word.
    const runsOn = clock.isRunning() && shallow(speaking?.clip.script, script);
    if (!isPlaying || !runsOn) stopSpeaking();
    if (!script) {
      clip?.release();
      clip = null;
      return;
    }
    const work = isPlaying ? speak(script, isWanted) : clipFor(script).decks;
    work.catch((error) => isWanted() && onError(error));
  };

  return { follow };
};
