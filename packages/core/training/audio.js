import {
  clickStrokes,
  createWav,
  framesIn,
  mixOverWav,
  readWav,
  voiceStrokes,
} from '../audio/index.js';
import { beatsBetween, COUNTS, timeOfBeat } from '../beats/index.js';
import { isMutedBeat } from './plan.js';

// The music and the count share the level, so that together they never clip.
const SHARED_GAIN = 0.5;
const RAMP_MS = 20;
// A change of level comes this far ahead of a beat, clear of its attack.
const AHEAD_MS = 40;
const FADE_OUT_MS = 500;

/** A copy of a stretch of a wav, with silence where it runs past either end. */
export const excerptOf = (wav, fromMs, durationMs) => {
  const { samples, channelCount, sampleRate } = readWav(wav);
  const frames = framesIn(durationMs, sampleRate);
  const excerpt = createWav({ frames, channelCount, sampleRate });
  const first = framesIn(fromMs, sampleRate) * channelCount;
  excerpt.samples.set(
    samples.subarray(Math.max(0, first), first + frames * channelCount),
    Math.max(0, -first),
  );
  return excerpt.wav;
};

/** Holds a stretch at `gain`, with a ramp before it and another after it. */
const soften = (audio, { fromMs, toMs, gain, rampMs = RAMP_MS }) => {
  const { samples, channelCount, sampleRate } = audio;
  const [from, to, ramp] = [fromMs, toMs, rampMs].map(
    (ms) => framesIn(ms, sampleRate) * channelCount,
  );
  const end = Math.min(to + ramp, samples.length);
  for (let at = Math.max(0, from - ramp); at < end; at++) {
    const outside = at < from ? from - at : at > to ? at - to : 0;
    samples[at] *= gain + ((1 - gain) * outside) / ramp;
  }
};

const countStrokes = (plan, { language, bank }) => {
  const { beatMap, rate, isCountedIn, firstBeat, startBeat, endBeat } = plan;
  const beatsOf = (from, to) =>
    beatsBetween(
      beatMap,
      timeOfBeat(beatMap, from),
      timeOfBeat(beatMap, to),
    ).map((beat) => ({ ...beat, ms: beat.ms * rate }));
  const say = (pattern, from, to) =>
    voiceStrokes(beatsOf(from, to), { language, pattern }, bank).map(
      (word) => ({ ...word, gain: SHARED_GAIN }),
    );
  const { voice } = plan.helps;
  const countInBeat = isCountedIn ? firstBeat : startBeat;
  if (!voice) return clickStrokes(beatsOf(countInBeat, startBeat));
  return [
    // Laid out with the next 1, so that the last word leaves room for it.
    ...say('all', countInBeat, startBeat + 1).slice(0, -1),
    ...say(voice, startBeat, endBeat),
  ];
};

/**
 * The wav of a round, to be played at `plan.rate`: `musicWav`, which is its
 * stretch of the music, counted in and with its muted bars silenced.
 * `voice` is `{ language, bank }`.
 */
export const mixRound = (plan, musicWav, voice) => {
  const { beatMap, rate, startBeat, endBeat, helps } = plan;
  const lengthMs = plan.durationMs * rate;
  const aheadOf = (beat) => timeOfBeat(beatMap, beat) * rate - AHEAD_MS;

  const music = readWav(musicWav);
  if (plan.isCountedIn || helps.voice) {
    const toMs = helps.voice ? lengthMs : aheadOf(startBeat);
    soften(music, { fromMs: 0, toMs, gain: SHARED_GAIN });
  }
  const wav = mixOverWav(musicWav, countStrokes(plan, voice));

  const silence = (fromMs, toMs, rampMs) =>
    soften(readWav(wav), { fromMs, toMs, rampMs, gain: 0 });
  silence(0, 0);
  for (let beat = startBeat; beat < endBeat; beat += COUNTS) {
    if (isMutedBeat(plan, beat)) silence(aheadOf(beat), aheadOf(beat + COUNTS));
  }
  silence(lengthMs, lengthMs, FADE_OUT_MS * rate);
  return wav;
};
