import { beatMsOf, eightAtTime } from '../beats/index.js';
import { comingEight } from '../counting/index.js';
import { tappedSpansOf } from '../marking/index.js';
import { songLengthMs } from '../songs/index.js';

// A tap misses its beat a little, and a repair may have moved it by a half.
const SLACK_BEATS = 0.75;

// Past the last tap there is one tempo, so any 1 there is as good as another.
const joinRanges = (song) => {
  const { beatMap } = song;
  const slackMs = SLACK_BEATS * beatMsOf(beatMap.bpm);
  const spans = tappedSpansOf(song);
  return spans
    .map(({ startMs, endMs }, index) => {
      const first = comingEight(beatMap, startMs - slackMs);
      const last =
        index < spans.length - 1
          ? eightAtTime(beatMap, endMs + slackMs)
          : Math.max(first, eightAtTime(beatMap, songLengthMs(song) - 1));
      return { first, last };
    })
    .filter(({ first, last }) => first <= last);
};

/**
 * The eight on whose 1 to join a song: the one asked for, or else the next that
 * is no guess, and the song's last at most.
 */
export const joinEightFrom = (song, eight) => {
  const ranges = joinRanges(song);
  const range = ranges.find(({ last }) => last >= eight);
  return range ? Math.max(range.first, eight) : ranges.at(-1).last;
};

/** The sections, after the top of the song, whose first 1 is no guess. */
export const joinableSections = (song) =>
  song.sections.filter(
    ({ startCount }) =>
      startCount > 0 && joinEightFrom(song, startCount) === startCount,
  );

/** The next eight to join on, or with a `step` of -1 the one before. Null at an end. */
export const stepJoinEight = (song, eight, step) => {
  if (step > 0) {
    const next = joinEightFrom(song, eight + 1);
    return next > eight ? next : null;
  }
  const range = joinRanges(song).findLast(({ first }) => first < eight);
  return range ? Math.min(range.last, eight - 1) : null;
};

/** Whether tapping began after the map's first 1, which is then only a guess. */
export const hasGuessedOpening = (song) =>
  song.source === 'link' && Boolean(song.beatMap) && joinEightFrom(song, 0) > 0;
