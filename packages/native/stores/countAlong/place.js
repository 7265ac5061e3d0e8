import { beatOfEight } from '@unocho/core/beats';
import { loopedSectionOf } from './state';

/** The eight being counted, with its `section` or else a `gap` that says why not. */
export const placeOf = (session) => {
  if (session.playback.status === 'ended') return { gap: 'count.ended' };
  const { section, eight } = session.position;
  const looped = loopedSectionOf(session);
  if (!looped)
    return {
      section,
      eight,
      gap: eight < 0 ? 'count.getReady' : 'count.eight',
    };
  if (eight < looped.startCount) return { gap: 'count.leadIn' };
  return { section: looped, eight: Math.min(eight, looped.endCount - 1) };
};

export const nameOfPlace = (t, { section, gap, eight }) =>
  section?.name ?? t(gap, { eight });

/** The blanks of `count.next`, or null when nothing comes next. */
export const nextPlaceOf = (session) => {
  const { playback, position, song } = session;
  if (playback.status === 'ended') return null;
  const section = loopedSectionOf(session) ?? position.next?.section;
  const count =
    section && beatOfEight(song.beatMap, section.startCount) - position.beat;
  return count > 0 ? { name: section.name, count } : null;
};
