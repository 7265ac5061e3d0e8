import { advance, correct, loosen, startPulse, surprise } from './pulse.js';

// People tap ahead of the beat. Each has a lead of their own, and each tap
// scatters around that.
export const TAP_LEAD_MS = 40;
export const LEAD_SPREAD_MS = 35;
export const TAP_SPREAD_MS = 30;

// Nobody means two taps this close: it would be 500 beats a minute.
export const CLOSEST_TAPS_MS = 120;

const READINGS_KEPT = 10;
const TEMPO_DRIFT = 0.002;

// What the music or the hand may do between taps, and its cost in nats.
const TURNS = [
  { cost: 0 },
  { cost: 3.5, time: 0.25 },
  { cost: 5, tempo: 0.08 },
];

const readingsWithTap = (reading, ms, costOfStep) => {
  const exact = (ms - reading.pulse.ms) / reading.pulse.beatMs;
  // The nearest whole beats, and the nearest bars in case the tempo has leapt.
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
            costOfStep(step, reading.step) +
            surprise(due, ms, TAP_SPREAD_MS ** 2),
        };
      }),
    );
};

/**
 * The likeliest beat of each tap, as `[beat, ms]` from beat 0, without the
 * strays. `costOfStep(beats, beatsBefore)` and `strayCost` say, in nats, how
 * the person was asked to tap.
 */
export const numberTaps = (
  taps,
  { beatMs, tempoSpread, costOfStep, strayCost },
) => {
  let readings = [];
  taps.forEach((ms, index) => {
    const pulse = startPulse(ms, beatMs, TAP_SPREAD_MS, tempoSpread);
    readings = [
      ...readings.flatMap((reading) => [
        ...readingsWithTap(reading, ms, costOfStep),
        { ...reading, cost: reading.cost + strayCost },
      ]),
      { before: null, beat: 0, ms, step: 0, pulse, cost: index * strayCost },
    ]
      .sort((a, b) => a.cost - b.cost)
      .slice(0, READINGS_KEPT);
  });
  const points = [];
  for (let tap = readings[0]; tap; tap = tap.before) {
    points.push([tap.beat, tap.ms]);
  }
  return points.reverse();
};
