import { mean, range } from '../numbers/index.js';
import { isOwnSong } from '../songs/index.js';
import { nearestTarget } from './marks.js';
import { areMost, hasTooManyTaps } from './verdict.js';

/** The delays that Bluetooth headphones usually add. */
export const BLUETOOTH_MS = { least: 100, most: 320 };

const LARGE_LAGS_MS = range(51).map((step) => BLUETOOTH_MS.least + step * 10);
const SAME_LAG_WITHIN_MS = 45;

// A turned clave is left out: the direction that was chosen is likelier wrong.
const MISPLACED = [
  'beatsAhead',
  'beatsBehind',
  'onTheAnds',
  'onTheBeats',
  'claveMoved',
];

// The one large delay that would explain taps that miss, if there is one.
const commonLagMs = (plan, marks) => {
  const missesMs = (lagMs) =>
    marks.map(({ ms }) => ms - lagMs - nearestTarget(plan, ms - lagMs).ms);
  const meanMissMs = (lagMs) => mean(missesMs(lagMs).map(Math.abs));
  const isNear = (missMs) => Math.abs(missMs) <= SAME_LAG_WITHIN_MS;
  if (hasTooManyTaps(plan, marks)) return undefined;
  if (meanMissMs(0) <= 1.5 * SAME_LAG_WITHIN_MS) return undefined;
  return LARGE_LAGS_MS.filter((lagMs) => areMost(missesMs(lagMs), isNear)).sort(
    (a, b) => meanMissMs(a) - meanMissMs(b),
  )[0];
};

/** Whether a bad round may be the fault of the song's map, or of late sound. */
export const suspicionsOf = (plan, marks, { code }) => {
  const { song } = plan.source;
  const suspectsMap =
    Boolean(song) && isOwnSong(song) && MISPLACED.includes(code);
  const lagMs = commonLagMs(plan, marks);
  return {
    suspectsMap,
    suspectsLatency: suspectsMap
      ? lagMs <= BLUETOOTH_MS.most
      : lagMs !== undefined,
  };
};
