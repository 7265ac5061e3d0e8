import { advance, correct, loosen, startPulse, surprise } from './pulse.js';

// People tap ahead of the beat. Each has a lead of their own, and each tap
// scatters around that.
export const TAP_LEAD_MS = 40;
export const LEAD_SPREAD_MS = 35;
export const TAP_SPREAD_MS = 30;

// Nobody means two taps this close: it would be 500 beats a minute.
export const CLOSEST_TAPS_MS = 120;

const READINGS_KEPT = 8;
const SAME_TEMPO = 0.02;
const TEMPO_DRIFT = 0.002;

// What the music or the hand may do between taps, and its cost in nats.
const TURNS = [
  { cost: 0 },
  { cost: 3.5, time: 0.25 },
  { cost: 5, tempo: 0.08 },
];

// Twice or half the tempo is someone tapping more or fewer beats.
const WIDEST_TEMPO_RATIO = 1.85;
// The leap may have come partway between two taps.
const LEAP_TEMPO_SPREAD = 0.04;

/*
 * A reading is one way to number the taps so far. It holds the `beat` and `ms`
 * of the last tap that it took, the `step` in beats from the reading `before`,
 * the `strays` since, the `pulse` that it expects next, and its `cost`.
 */

const steadyReadings = (reading, ms, { costOfStep }) => {
  const exact = (ms - reading.pulse.ms) / reading.pulse.beatMs;
  // The nearest whole beats, and the nearest bars in case the tempo has turned.
  const steps = new Set(
    [1, 4].flatMap((unit) => [
      Math.floor(exact / unit) * unit,
      Math.ceil(exact / unit) * unit,
    ]),
  );
  return [...steps]
    .filter((step) => step > 0)
    .flatMap((step) =>
      TURNS.map((turn) => {
        const due = advance(loosen(reading.pulse, turn), step, TEMPO_DRIFT);
        return {
          before: reading,
          beat: reading.beat + step,
          ms,
          step,
          pulse: correct(due, ms, TAP_SPREAD_MS ** 2),
          cost:
            reading.cost +
            turn.cost +
            costOfStep(step, reading) +
            surprise(due, ms, TAP_SPREAD_MS ** 2),
        };
      }),
    );
};

// The tap came after the usual number of beats, at a wholly new tempo.
const leapReadings = (reading, ms, { leap }) => {
  // Among many taps, such as one on every beat, any tempo could be found.
  if (!leap || reading.strays > 1) return [];
  const beatMs = (ms - reading.ms) / leap.step;
  return [
    {
      before: reading,
      beat: reading.beat + leap.step,
      ms,
      step: leap.step,
      isLeap: true,
      pulse: startPulse(ms, beatMs, TAP_SPREAD_MS, LEAP_TEMPO_SPREAD),
      cost: reading.cost + leap.cost,
    },
  ];
};

const expectTheSame = (reading, other) =>
  reading.ms === other.ms &&
  reading.step === other.step &&
  Math.abs(reading.pulse.beatMs / other.pulse.beatMs - 1) < SAME_TEMPO;

// Near copies of the best reading would crowd out its real rivals.
const likeliest = (readings) => {
  const kept = [];
  for (const reading of readings.sort((a, b) => a.cost - b.cost)) {
    if (kept.length === READINGS_KEPT) break;
    if (!kept.some((better) => expectTheSame(better, reading))) {
      kept.push(reading);
    }
  }
  return kept;
};

/**
 * The likeliest reading of the taps, as `{ beat, ms, step, isLeap }` for each
 * that is no stray. `costOfStep(beats, reading)` and `strayCost` say, in
 * nats, how the person was asked to tap. With `leap`, the tempo may change at
 * once, for `leap.cost`, between taps that are `leap.step` beats apart.
 */
export const explainTaps = (taps, options) => {
  const { beatMs, tempoSpread, strayCost } = options;
  const isNearTempo = ({ pulse }) =>
    Math.max(pulse.beatMs / beatMs, beatMs / pulse.beatMs) < WIDEST_TEMPO_RATIO;
  let readings = [];
  taps.forEach((ms, index) => {
    const pulse = startPulse(ms, beatMs, TAP_SPREAD_MS, tempoSpread);
    const withTap = [
      ...readings.flatMap((reading) => [
        ...steadyReadings(reading, ms, options),
        ...leapReadings(reading, ms, options),
      ]),
      { before: null, beat: 0, ms, step: 0, pulse, cost: index * strayCost },
    ].filter(isNearTempo);
    const withoutTap = readings.map((reading) => ({
      ...reading,
      strays: (reading.strays ?? 0) + 1,
      cost: reading.cost + strayCost,
    }));
    // Kept apart, as finding the pulse again costs more than any one stray and
    // only pays off over the taps that follow.
    readings = [...likeliest(withTap), ...likeliest(withoutTap)];
  });
  const taken = [];
  for (let [tap] = likeliest(readings); tap; tap = tap.before) taken.push(tap);
  return taken.reverse();
};

/** As `explainTaps`, with only `[beat, ms]` for each tap. */
export const numberTaps = (taps, options) =>
  explainTaps(taps, options).map(({ beat, ms }) => [beat, ms]);
