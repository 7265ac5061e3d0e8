import {
  clickStrokes,
  mixOverWav,
  readWav,
  voiceStrokes,
} from '../audio/index.js';
import { framesIn } from '../audio/sound.js';
import { createWav } from '../audio/wav.js';
import { beatsBetween, COUNTS, timeOfBeat } from '../beats/index.js';
import { isMutedBeat } from './plan.js';

// The music and the count share the level, so that together they never clip.
const SHARED_GAIN = 0.5;
const RAMP_MS = 20;
// A change of level comes this far ahead of a beat, clear of its attack.
const AHEAD_MS = 40;
const FADE_OUT_MS = 500;

/** A copy of a stretch of a wav, with silence where it runs past either end. */
const excerptOf = (wav, fromMs, durationMs) => {
  const { samples, channelCount, sampleRate } = readWav(wav);
  const frames = framesIn(durationMs, sampleRate);
  const excerpt = createWav({ frames, channelCount, sampleRate });
  const first = framesIn(fromMs, sampleRate) * channelCount;
  excerpt.samples.set(
    samples.subarray(Math.max(0, first), first + frames * channelCount),
    Math.max(0, -first),
  );
  return excerpt;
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

const countStrokes = (plan, beats, { language, bank }) => {
  const { isCountedIn, startBeat, helps } = plan;
  const countIn = beats.filter(({ beat }) => isCountedIn && beat < startBeat);
  if (!helps.voice) return clickStrokes(countIn);
  const scored = beats.filter(({ beat }) => beat >= startBeat);
  return [
    ...voiceStrokes(countIn, { language, pattern: 'all' }, bank),
    ...voiceStrokes(scored, { language, pattern: helps.voice }, bank),
  ].map((word) => ({ ...word, gain: SHARED_GAIN }));
};

/**
 * The wav of a round, to be played at `plan.rate`: its stretch of the music,
 * counted in, with its muted bars silenced. `voice` is `{ language, bank }`.
 */
export const mixRound = (plan, musicWav, voice) => {
  const { beatMap, rate, firstBeat, startBeat, endBeat, helps } = plan;
  const lengthMs = plan.durationMs * rate;
  const beats = beatsBetween(beatMap, 0, plan.endMs)
    .filter(({ beat }) => beat >= firstBeat)
    .map((beat) => ({ ...beat, ms: beat.ms * rate }));
  const isHeard = ({ beat }) => !isMutedBeat(plan, beat);
  const stretch = (fromBeat, toBeat, gain) => ({
    fromMs: timeOfBeat(beatMap, fromBeat) * rate - AHEAD_MS,
    toMs: timeOfBeat(beatMap, toBeat) * rate - AHEAD_MS,
    gain,
  });

  const audio = excerptOf(musicWav, plan.source.fromMs, lengthMs);
  soften(audio, { fromMs: 0, toMs: 0, gain: 0 });
  if (plan.isCountedIn || helps.voice) {
    const untilBeat = helps.voice ? endBeat : startBeat;
    soften(audio, { ...stretch(firstBeat, untilBeat, SHARED_GAIN), fromMs: 0 });
  }
  for (let beat = startBeat; beat < endBeat; beat += COUNTS) {
    if (!isHeard({ beat })) soften(audio, stretch(beat, beat + COUNTS, 0));
  }
  const end = { fromMs: lengthMs, toMs: lengthMs };
  soften(audio, { ...end, gain: 0, rampMs: FADE_OUT_MS * rate });
  return mixOverWav(
    audio.wav,
    countStrokes(plan, beats.filter(isHeard), voice),
  );
};
