// A seeded salsa-like song whose beats are known, and a person tapping to it.
import { beatMsOf, COUNTS } from '@unocho/core/beats';
import { drawNormal, range, seededRandom } from '@unocho/core/numbers';

// A row is one eight, with a slot for each count and each "and".
const BAND = [
  { row: '..x.x...x..x..x.', hz: 2400, decayMs: 15, gain: 0.2, noise: 0 }, // clave
  { row: 'x.x.xx.xx.xx.x.x', hz: 3300, decayMs: 8, gain: 0.1, noise: 0.6 }, // cáscara
  { row: 'xxxxxxxxxxxxxxxx', hz: 0, decayMs: 12, gain: 0.05, noise: 1 }, // maracas
  { row: 'x...x...x...x...', hz: 620, decayMs: 45, gain: 0.15, noise: 0.05 }, // bell
  { row: '..x.......x.....', hz: 900, decayMs: 14, gain: 0.2, noise: 0.6 }, // conga slap
  { row: '......xx......xx', hz: 220, decayMs: 60, gain: 0.2, noise: 0.05 }, // open conga
  {
    row: '...x..x....x..x.',
    hz: 73,
    decayMs: 130,
    gain: 0.25,
    isPitched: true,
  }, // bass
  {
    row: 'x.xx.x.x.x.x.x.x',
    hz: 440,
    decayMs: 80,
    gain: 0.08,
    isPitched: true,
  }, // piano
];
const CHORD_RATIOS = [1, 4 / 3, 3 / 2, 4 / 3];
// Each part has a chord for each of its bars, in semitones, and may add a horn.
const PARTS = {
  verse: { chords: [0, 5, 7, 0, 3, 8, 2, 7] },
  chorus: { chords: [10, 3, 8, 7], hornHz: 880, row: 'x..x..x.x...x...' },
  mambo: { chords: [5, 1, 6, 4], hornHz: 330, row: 'xx.x.x..x.xx....' },
};
const HORN = { decayMs: 200, gain: 0.15, isPitched: true };
// The bass and the piano reach each chord this many slots ahead of its bar.
const EARLY_SLOTS = 2;
const DECAYS_HEARD = 6;
const SWELL_BEATS = 90;

const barsOf = (form) =>
  form.flatMap(([name, length]) => {
    const { chords, hornHz, row } = PARTS[name];
    const players = hornHz ? [...BAND, { ...HORN, hz: hornHz, row }] : BAND;
    return range(length).map((bar) => ({
      players,
      ratio: 2 ** (chords[bar % chords.length] / 12),
      firstSlot: (bar % 2) * COUNTS,
    }));
  });

const strike = (samples, sampleRate, ms, sound, random) => {
  const { hz, decayMs, gain, noise = 0 } = sound;
  const start = Math.max(0, Math.round((ms * sampleRate) / 1000));
  const decay = (decayMs * sampleRate) / 1000;
  const length = Math.min(decay * DECAYS_HEARD, samples.length - start);
  for (let index = 0; index < length; index++) {
    const tone = Math.sin((2 * Math.PI * hz * index) / sampleRate);
    const hiss = noise && noise * (2 * random() - 1);
    samples[start + index] +=
      gain * Math.exp(-index / decay) * ((1 - noise) * tone + hiss);
  }
};

/**
 * Gives `{ samples, sampleRate, durationMs, beats }`: mono Float32 samples, and
 * the time of every beat in ms. The first beat is a 1.
 *
 * - `drift`: the share by which the tempo swells and sags, such as 0.03.
 * - `changes`: `[{ beat, bpm }]`, sudden new tempos, in order.
 * - `breaks`: `[{ beat, beats }]`, silences through which the count goes on.
 * - `form`: `[[part, bars]]`, such as `['verse', 16]`, in place of one vamp. An
 *   odd number of bars ends in a four-beat phrase. `counts` gives every count.
 * - `looseMs`: how far the players scatter around the beat.
 */
export const makeSong = ({
  seed = 1,
  sampleRate = 11025,
  durationMs = 60_000,
  firstBeatMs = 500,
  bpm = 180,
  drift = 0,
  changes = [],
  breaks = [],
  looseMs = 0,
  form = [],
} = {}) => {
  const random = seededRandom(seed);
  const hiss = seededRandom(seed + 1);
  const swellStart = random();
  const samples = new Float32Array(
    Math.round((durationMs * sampleRate) / 1000),
  );
  const beats = [];

  const bars = barsOf(form);
  const barAt = (slot) => {
    const bar = Math.floor(slot / COUNTS);
    return (
      bars[bar % bars.length] ?? {
        players: BAND,
        ratio: CHORD_RATIOS[bar % CHORD_RATIOS.length],
        firstSlot: (bar % 2) * COUNTS,
      }
    );
  };
  const placeOf = (slot) => barAt(slot).firstSlot + (slot % COUNTS);

  const play = (slot, ms) => {
    const { ratio } = barAt(bars.length ? slot + EARLY_SLOTS : slot);
    for (const sound of barAt(slot).players) {
      if (sound.row[placeOf(slot)] !== 'x') continue;
      const hz = sound.hz * (sound.isPitched ? ratio : 1);
      const gain = sound.gain * (0.7 + 0.3 * random());
      const playedMs = ms + looseMs * drawNormal(random);
      strike(samples, sampleRate, playedMs, { ...sound, hz, gain }, hiss);
    }
  };

  for (let beat = 0, ms = firstBeatMs; ms < durationMs; beat++) {
    const tempo = changes.findLast((change) => change.beat <= beat)?.bpm ?? bpm;
    const swell = Math.sin(2 * Math.PI * (swellStart + beat / SWELL_BEATS));
    const beatMs = beatMsOf(tempo * (1 + drift * swell));
    if (
      !breaks.some((gap) => beat >= gap.beat && beat < gap.beat + gap.beats)
    ) {
      play(2 * beat, ms);
      play(2 * beat + 1, ms + beatMs / 2);
    }
    beats.push(ms);
    ms += beatMs;
  }
  const counts = beats.map((_, beat) => placeOf(2 * beat) / 2 + 1);
  return { samples, sampleRate, durationMs, beats, counts };
};

/** Taps on every `every`th of the beats, early and uneven as people's are. */
export const tapAlong = (
  beats,
  {
    seed = 1,
    from = 0,
    count = 16,
    every = 1,
    leadMs = 40,
    spreadMs = 20,
  } = {},
) => {
  const random = seededRandom(seed);
  return range(count).map((tap) =>
    Math.round(
      beats[from + tap * every] - leadMs + spreadMs * drawNormal(random),
    ),
  );
};
