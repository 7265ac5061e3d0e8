import { COUNTS, timeOfBeat } from '../beats/index.js';
import { positionInLoop, timeInLoop } from './loops.js';

// Later than this, a buzz would teach the wrong moment.
const STALE_MS = 130;

/** The eight before the first 1 is counted, as a count-in. Earlier is not. */
export const isCounted = ({ beat }) => beat >= -COUNTS;

/**
 * Turns readings of a clock into the position to show, and says once for each
 * beat that it has just been `struck`. Beats that went by unseen are dropped.
 */
export const createBeatCounter = () => {
  let shown = null;
  let lastMs = Infinity;
  let struck = { atMs: -Infinity };

  return {
    /** After a seek, or a change of map. */
    reset: () => {
      shown = null;
      lastMs = Infinity;
      struck = { ...struck, beat: null };
    },

    /** `span` is that of the loop, if there is one. */
    read: (song, { ms: clockMs, atMs, rate, span }) => {
      const ms = timeInLoop(span, clockMs);
      const position = positionInLoop(song, span, ms);
      // A nudge can cross back over a beat, which must not show as 1-8-1.
      const stays = shown && [0, 1].includes(shown.beat - position.beat);
      if (!stays) shown = position;

      const { beat, count } = shown;
      const lateMs = (ms - timeOfBeat(song.beatMap, beat)) / rate;
      const isEcho =
        beat === struck.beat ||
        (count === struck.count && atMs - struck.atMs < 2 * STALE_MS);
      const isStruck =
        clockMs > lastMs && lateMs < STALE_MS && !isEcho && isCounted(shown);
      lastMs = clockMs;
      if (isStruck) struck = { beat, count, atMs };

      const nextInMs = (timeOfBeat(song.beatMap, beat + 1) - ms) / rate;
      return { position: shown, isStruck, nextInMs };
    },
  };
};
