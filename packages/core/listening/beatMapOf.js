import { bpmOf, COUNTS } from '../beats/index.js';
import { thinAnchors } from '../following/index.js';
import { median, roundToTenth } from '../numbers/index.js';

/** The beat map of `[{ ms, isOne }]`, one for every beat. */
export const beatMapOf = (beats) => {
  const zero = beats.findIndex(({ isOne }) => isOne);
  const ones = beats.flatMap(({ isOne }, index) => (isOne ? index - zero : []));
  const eightsMs = beats.slice(COUNTS).map(({ ms }, at) => ms - beats[at].ms);
  return {
    bpm: roundToTenth(bpmOf(median(eightsMs) / COUNTS)),
    anchors: thinAnchors(
      beats.map(({ ms }, index) => [index - zero, Math.max(0, ms)]),
    ),
    restarts: ones.filter((beat, at) => at && (beat - ones[at - 1]) % COUNTS),
  };
};
