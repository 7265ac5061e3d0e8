import { positionAt } from '@unocho/core/beats';
import { formatTime, joinFacts } from '@unocho/core/songs';

export const describeFinding = (t, { code, count }) => ({
  title: t(`findOne.findings.${code}.title`, { number: count }),
  text: t(`findOne.findings.${code}.text`),
});

/** Where a drop comes in: "coro · 1:34". */
export const describePlace = ({ source: { song, fromMs } }) =>
  joinFacts(positionAt(song, fromMs).section?.name, formatTime(fromMs));
