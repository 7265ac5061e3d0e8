import { eightAtTime, timeOfEight } from '../beats/index.js';
import { songLengthMs } from '../songs/index.js';

const ROOM_EIGHTS = 16;

/**
 * How many `eights` there are to map, and the times that they span. A song of
 * unknown length always has room past its last section and the eight `reached`.
 */
export const extentOf = ({ beatMap, durationMs }, sections, reached) => {
  const mapped = Math.max(1, ...sections.map(({ endCount }) => endCount));
  const lengthMs = songLengthMs({ beatMap, durationMs, sections: [] });
  const withRoom =
    (Math.ceil(Math.max(mapped, reached) / ROOM_EIGHTS) + 1) * ROOM_EIGHTS;
  const eights = Math.max(
    eightAtTime(beatMap, lengthMs - 1) + 1,
    durationMs ? mapped : withRoom,
  );
  return {
    eights,
    startMs: Math.min(0, timeOfEight(beatMap, 0)),
    endMs: timeOfEight(beatMap, eights),
  };
};
