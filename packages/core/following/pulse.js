/*
 * A pulse is a belief about when a beat falls and how long beats last, with
 * the variance of each and their covariance: the state of a Kalman filter.
 * A negative `beatMs` runs backwards through the song.
 */

export const startPulse = (ms, beatMs, spreadMs, tempoSpread) => ({
  ms,
  beatMs,
  timeVariance: spreadMs ** 2,
  tempoVariance: (tempoSpread * beatMs) ** 2,
  covariance: 0,
});

/** Some beats on, if the tempo wanders by the share `drift` at each. */
export const advance = (pulse, beats, drift) => {
  const { ms, beatMs, timeVariance, tempoVariance, covariance } = pulse;
  const wander = beats * (drift * beatMs) ** 2;
  return {
    ms: ms + beats * beatMs,
    beatMs,
    timeVariance:
      timeVariance +
      beats * (2 * covariance + beats * (tempoVariance + wander / 3)),
    tempoVariance: tempoVariance + wander,
    covariance: covariance + beats * (tempoVariance + wander / 2),
  };
};

/** Allows for a sudden change of time or tempo, each a share of a beat. */
export const loosen = (pulse, { time = 0, tempo = 0 }) => ({
  ms: pulse.ms,
  beatMs: pulse.beatMs,
  timeVariance: pulse.timeVariance + (time * pulse.beatMs) ** 2,
  tempoVariance: pulse.tempoVariance + (tempo * pulse.beatMs) ** 2,
  covariance: pulse.covariance,
});

/** The belief once the beat was heard at `ms`, give or take `variance`. */
export const correct = (pulse, ms, variance) => {
  const { timeVariance, tempoVariance, covariance } = pulse;
  const total = timeVariance + variance;
  const pull = (ms - pulse.ms) / total;
  return {
    ms: pulse.ms + timeVariance * pull,
    beatMs: pulse.beatMs + covariance * pull,
    timeVariance: (timeVariance * variance) / total,
    tempoVariance: tempoVariance - (covariance * covariance) / total,
    covariance: (covariance * variance) / total,
  };
};

/** How unlikely a beat at `ms` is, in nats: 0 if it was certain to be there. */
export const surprise = (pulse, ms, variance) => {
  const total = pulse.timeVariance + variance;
  return ((ms - pulse.ms) ** 2 / total + Math.log(total / variance)) / 2;
};
