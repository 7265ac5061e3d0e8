import { beatOfEight, timeOfEight } from '../beats/index.js';
import { songLengthMs } from '../songs/index.js';
import { hasLostSong, loopSpanOf } from './session.js';

// What a session says about where it is, as keys of the translations.

const stopOf = (session) => {
  if (hasLostSong(session)) return 'count.stopped';
  return { ended: 'count.ended', failed: 'count.noSound' }[
    session.playback.status
  ];
};

const gapOf = ({ song, via }, eight) => {
  if (eight < 0) return 'count.getReady';
  const isPastMap =
    via === 'link' && timeOfEight(song.beatMap, eight) >= songLengthMs(song);
  return isPastMap ? 'count.pastMap' : 'count.eight';
};

/** The eight being counted, with its `section` or else a `gap` that says why not. */
export const placeOf = (session) => {
  if (stopOf(session)) return { gap: stopOf(session) };
  const { section, eight } = session.position;
  const looped = loopSpanOf(session)?.section;
  if (eight < looped?.startCount || eight === session.leadInEight)
    return { gap: 'count.leadIn' };
  return { section, eight, gap: gapOf(session, eight) };
};

/** Dancers count eights from 1. */
export const nameOfPlace = (t, { section, gap, eight }) =>
  section?.name ?? t(gap, { eight: eight + 1 });

/** What comes next, as a sentence's `key` and its blanks, or null for nothing. */
export const nextPlaceOf = (session) => {
  if (stopOf(session)) return null;
  const { beat, next } = session.position;
  const span = loopSpanOf(session);
  if (next && (!span || next.section.startCount < span.endCount))
    return { key: 'count.next', name: next.section.name, count: next.inCounts };
  const count = span && beatOfEight(session.song.beatMap, span.endCount) - beat;
  return count > 0 ? { key: 'count.loop.again', count } : null;
};
