import { timeOfEight } from '@unocho/core/beats';
import {
  loopSpan,
  MOST_NUDGE_MS,
  NUDGE_STEP_MS,
  sectionAfter,
  sectionBefore,
} from '@unocho/core/counting';
import { withNewBeats, withOneThroughout } from '@unocho/core/marking';
import { clamp } from '@unocho/core/numbers';
import { saveSong } from '../songs';
import {
  countClock,
  loopedSectionOf,
  mapTimeNow,
  useCountAlong,
} from './state';

const { getState, setState } = useCountAlong;

/** Goes to a time in the map. */
export const seekTo = (ms) => getState().player.seek(ms + getState().nudgeMs);

export const nudge = (steps) => {
  const nudgeMs = getState().nudgeMs + steps * NUDGE_STEP_MS;
  setState({ nudgeMs: clamp(nudgeMs, -MOST_NUDGE_MS, MOST_NUDGE_MS) });
};

// With sound in the app.

/** Where Previous and Next lead. In a loop, they lead out of that section. */
export const neighboursOf = (session) => {
  const eight = loopedSectionOf(session)?.startCount ?? session.position.eight;
  return {
    previous: sectionBefore(session.song, eight),
    next: sectionAfter(session.song, eight),
  };
};

const loopFromLeadIn = (section) => {
  seekTo(loopSpan(getState().song, section).startMs);
  setState({ loopedId: section.id });
};

/** Goes to a section, taking a loop along, or with none to the start. */
export const goToSection = (section) => {
  const looped = loopedSectionOf(getState());
  const { song, player } = getState();
  if (looped) loopFromLeadIn(section ?? looped);
  else if (section) seekTo(timeOfEight(song.beatMap, section.startCount));
  else player.seek(0);
};

/** Loops the section that is playing, or else the one that is nearest ahead. */
export const toggleLoop = () => {
  const { song, position, loopedId } = getState();
  if (loopedId) return setState({ loopedId: null });
  const { section, next } = position;
  if (section && mapTimeNow() < loopSpan(song, section).endMs) {
    setState({ loopedId: section.id });
  } else {
    loopFromLeadIn(section ?? next?.section ?? song.sections.at(-1));
  }
};

// Always from the saved song, so that repeated presses cannot walk its sections.
const recounted = (withOne, ms) => {
  const { savedSong } = getState();
  const beatMap = withOne(savedSong.beatMap, ms);
  return beatMap === savedSong.beatMap
    ? savedSong
    : withNewBeats(savedSong, beatMap);
};

export const recountFrom = (atMs) => {
  const ms = countClock.timeAt(atMs);
  const song = recounted(withOneThroughout, ms);
  setState({ song, resyncedAtMs: song === getState().savedSong ? null : ms });
};

export const undoRecount = () =>
  setState({ song: getState().savedSong, resyncedAtMs: null });

/** Saves the re-sync, by `withOneThroughout` or by `withOneFrom`. */
export const keepRecount = (withOne) =>
  saveSong(recounted(withOne, getState().resyncedAtMs));
