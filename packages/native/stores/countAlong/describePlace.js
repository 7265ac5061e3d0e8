import { beatOfEight } from '@unocho/core/beats';
import { loopedSectionOf } from './state';

const progressIn = (t, { startCount, endCount }, eight) =>
  t('count.eightOf', {
    eight: eight - startCount + 1,
    eights: endCount - startCount,
  });

const describeLoop = (t, { song, position }, looped) => {
  const count = beatOfEight(song.beatMap, looped.startCount) - position.beat;
  if (count > 0) {
    return { label: t('count.leadIn'), next: { name: looped.name, count } };
  }
  const eight = Math.min(position.eight, looped.endCount - 1);
  const progress = progressIn(t, looped, eight);
  return { section: looped, label: looped.name, progress };
};

/**
 * The words for where the count is: `{ section, label, progress, next }`, where
 * `next` fills the blanks of `count.next`. A gap between sections has no name.
 */
export const describePlace = (t, session) => {
  if (session.playback.status === 'ended') return { label: t('count.ended') };
  const looped = loopedSectionOf(session);
  if (looped) return describeLoop(t, session, looped);

  const { section, eight, next } = session.position;
  const unnamed = eight < 0 ? t('count.getReady') : t('count.eight', { eight });
  return {
    section,
    label: section?.name ?? unnamed,
    progress: section && progressIn(t, section, eight),
    next: next && { name: next.section.name, count: next.inCounts },
  };
};
