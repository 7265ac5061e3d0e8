import { beatOfEight, COUNTS } from '../beats/index.js';

/** As dancers write it: "4 × 8", or with a short phrase "3 × 8 + 1 × 4". */
export const formatLength = ({ beatMap }, { startCount, endCount }) => {
  const beats =
    beatOfEight(beatMap, endCount) - beatOfEight(beatMap, startCount);
  const eights = Math.floor(beats / COUNTS);
  const rest = beats % COUNTS;
  return [eights && `${eights} × ${COUNTS}`, rest && `1 × ${rest}`]
    .filter(Boolean)
    .join(' + ');
};
