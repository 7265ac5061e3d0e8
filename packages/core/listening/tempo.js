import { beatMsOf } from '../beats/index.js';
import { BANDS } from '../following/index.js';
import { range } from '../numbers/index.js';
import { fft, FFT_SIZE } from './fft.js';
import { indexOfMax } from './vectors.js';
import { bestStates } from './viterbi.js';

// Onset frames are taken in pairs, so that a window of 12 s fills half a
// transform. The other half stays empty, or the lags would wrap round.
const FRAMES_PER_LAG = 2;
const WINDOW_LAGS = FFT_SIZE / 2;
const HOP_LAGS = WINDOW_LAGS / 2;
// Long lags overlap less. This makes up most of what they lose.
const FADED_OUT_LAGS = 1.25 * WINDOW_LAGS;

// A groove repeats after these numbers of beats. With no threes among them, a
// 3-3-2 figure cannot pass for the beat.
const PERIODS_BEATS = [0.25, 0.5, 1, 2, 4, 8];
const TEMPO_STEP = 0.005;
// One octave, which holds a true pulse of any song, even of another dance.
const STEPS = Math.floor(Math.LN2 / TEMPO_STEP);

// From one window to the next a band drifts by a few steps at most. A jump
// costs what about 20 s of a clear groove earn.
const DRIFT_STEPS = 5;
const DRIFT_COST = 0.01;
const JUMP_COST = 0.7;
// The follower keeps up with a smaller jump by itself.
const NEW_TEMPO = 0.08;

function* autocorrelationAt({ strengths }, firstLag) {
  const power = new Float64Array(FFT_SIZE);
  // One transform takes two bands, and the real part of the result is their sum.
  for (let band = 0; band < BANDS; band += 2) {
    const real = new Float64Array(FFT_SIZE);
    const imaginary = new Float64Array(FFT_SIZE);
    for (let lag = 0; lag < WINDOW_LAGS; lag++) {
      const at = (firstLag + lag) * FRAMES_PER_LAG * BANDS + band;
      if (at + BANDS >= strengths.length) break;
      real[lag] = strengths[at] + strengths[at + BANDS];
      imaginary[lag] = strengths[at + 1] + strengths[at + 1 + BANDS];
    }
    fft(real, imaginary);
    for (let bin = 0; bin < FFT_SIZE; bin++) {
      power[bin] += real[bin] * real[bin] + imaginary[bin] * imaginary[bin];
    }
    yield;
  }
  fft(power, new Float64Array(FFT_SIZE));
  return power;
}

// From 0 to 1: how well a window repeats at the periods of this beat.
const salienceOf = (correlations, beatLags) => {
  let total = 0;
  for (let period = 0; period < PERIODS_BEATS.length; period++) {
    const lag = Math.min(PERIODS_BEATS[period] * beatLags, WINDOW_LAGS);
    const below = correlations[lag | 0];
    const between = below + (correlations[(lag | 0) + 1] - below) * (lag % 1);
    total += between / (1 - lag / FADED_OUT_LAGS);
  }
  return total / PERIODS_BEATS.length / correlations[0] || 0;
};

const driftsInto = (step) =>
  range(STEPS)
    .filter((from) => Math.abs(step - from) <= DRIFT_STEPS)
    .map((from) => ({ from, cost: DRIFT_COST * Math.abs(step - from) }));

/**
 * The tempo of a song, in the octave around `[least, most]` BPM. Gives
 * one `{ fromMs, toMs, clearestMs, beatMs }` for most songs, and one for each part
 * of a medley. `beatMs` is the beat's length at `clearestMs`. Neighbours
 * overlap, and the join lies somewhere in the overlap.
 */
export function* findTempos(onsets, [leastBpm, mostBpm]) {
  const lagMs = FRAMES_PER_LAG * onsets.frameMs;
  const hopMs = HOP_LAGS * lagMs;
  const slowestBpm = Math.sqrt((leastBpm * mostBpm) / 2);
  const beatsMs = range(STEPS).map((step) =>
    beatMsOf(slowestBpm * Math.exp(step * TEMPO_STEP)),
  );
  const windows = Math.max(1, Math.round(onsets.durationMs / hopMs) - 1);
  const saliences = [];
  for (let window = 0; window < windows; window++) {
    const correlations = yield* autocorrelationAt(onsets, window * HOP_LAGS);
    saliences.push(beatsMs.map((ms) => salienceOf(correlations, ms / lagMs)));
  }

  const path = yield* bestStates(saliences, {
    waysInto: driftsInto,
    jumpCostAt: () => JUMP_COST,
  });
  const firsts = range(windows).filter(
    (window) =>
      window === 0 ||
      Math.abs(path[window] - path[window - 1]) * TEMPO_STEP > NEW_TEMPO,
  );
  const clarityAt = (window) => saliences[window][path[window]];
  return firsts.map((first, index) => {
    const end = firsts[index + 1] ?? windows;
    // The follower learns the groove from the two windows after its start.
    const clarities = range(Math.max(1, end - first - 2)).map(
      (offset) =>
        clarityAt(first + offset) +
        clarityAt(Math.min(end - 1, first + offset + 2)),
    );
    const clearest = first + indexOfMax(clarities);
    return {
      fromMs: Math.max(0, (first - 2) * hopMs),
      toMs: Math.min(onsets.durationMs, (end + 3) * hopMs),
      clearestMs: clearest * hopMs,
      beatMs: beatsMs[path[clearest]],
    };
  });
}
