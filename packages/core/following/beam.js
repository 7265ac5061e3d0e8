const PATHS_KEPT = 12;
// In nats behind the best path.
const HOPELESS = 25;

const SAME_TIME_MS = 20;
const SAME_TEMPO = 0.02;

// A lane is a half beat of lead or lag at about one tempo. Rationing them stops
// the best path's near copies from crowding out its real rivals.
const LANE_TEMPO = 0.06;
const IN_BEST_LANE = 4;
const IN_OTHER_LANE = 2;

const laneOf = ({ pulse }, { pulse: best }) => ({
  halves: Math.round((2 * (pulse.ms - best.ms)) / best.beatMs),
  pace: Math.round((pulse.beatMs / best.beatMs - 1) / LANE_TEMPO),
});

const areAlike = ({ pulse: one }, { pulse: other }) =>
  Math.abs(one.ms - other.ms) < SAME_TIME_MS &&
  Math.abs(one.beatMs / other.beatMs - 1) < SAME_TEMPO;

/** The steps worth going on from, best first. Sorts them in place. */
export const keepPromising = (steps) => {
  const [best] = steps.sort((a, b) => b.score - a.score);
  const kept = [];
  const lanes = [];
  for (const step of steps) {
    if (kept.length === PATHS_KEPT || step.score < best.score - HOPELESS) break;
    if (kept.some((better) => areAlike(better, step))) continue;
    const lane = laneOf(step, best);
    const taken = lanes.filter(
      ({ halves, pace }) => halves === lane.halves && pace === lane.pace,
    );
    if (
      taken.length < (lane.halves || lane.pace ? IN_OTHER_LANE : IN_BEST_LANE)
    ) {
      kept.push(step);
      lanes.push(lane);
    }
  }
  return kept;
};
