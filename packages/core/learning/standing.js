import { lessonById, lessonsOf } from './lessons.js';

// A learner is `{ level, danceFocus, results, isLocked }`. Results are oldest
// first, and `isLocked(lesson)` says whether it has still to be bought.

const FAILURES_BEFORE_SLOWER = 2;

const triesAt = (lesson, results) =>
  results.filter(({ lessonId }) => lessonId === lesson.id);

/**
 * Where a learner stands on a path: `steps` of `{ lesson, best, isPassed,
 * isOpen }`, and the lesson to take `next`. That is null once they have passed
 * all that their level did not skip.
 */
export const standingOn = (dance, { level, results }) => {
  const lessons = lessonsOf(dance);
  const opening = lessons.findIndex(({ minLevel }) => minLevel === level);
  const tries = lessons.map((lesson) => triesAt(lesson, results));
  const passes = tries.map((each) => each.some(({ passed }) => passed));

  const reached = Math.max(opening, passes.lastIndexOf(true) + 1);
  const hasPassed = (id) =>
    results.some(({ lessonId, passed }) => passed && lessonId === id);

  const steps = lessons.map((lesson, index) => {
    const scores = tries[index].map(({ score }) => score);
    return {
      lesson,
      best: scores.length ? Math.max(...scores) : null,
      isPassed: passes[index],
      // One that was tried stays open when the level is lowered.
      isOpen:
        index <= reached || hasPassed(lesson.alsoOpenedBy) || scores.length > 0,
    };
  });
  // No level skips finding the 1 in a full band, which is free on every path.
  const start = Math.min(
    opening,
    lessons.findIndex(({ help }) => help === 'arrangement'),
  );
  const isFinished = passes[start] && passes.slice(opening).every(Boolean);
  const next = steps.slice(start).find(({ isPassed }) => !isPassed);
  return { steps, next: isFinished ? null : next.lesson };
};

export const stepOf = ({ pathId, order }, learner) =>
  standingOn(pathId, learner).steps[order - 1];

/** The one among the learner's dances that they studied last. */
export const currentDanceOf = ({ danceFocus, results }) =>
  results
    .map(({ lessonId }) => lessonById(lessonId)?.pathId)
    .filter((dance) => danceFocus.includes(dance))
    .at(-1) ?? danceFocus[0];

/** What to offer next: a locked lesson only as a last resort, or else null. */
export const nextLessonOf = (learner) => {
  const { danceFocus, isLocked } = learner;
  const candidates = [currentDanceOf(learner), ...danceFocus]
    .map((dance) => standingOn(dance, learner).next)
    .filter(Boolean);
  return candidates.find((each) => !isLocked(each)) ?? candidates[0] ?? null;
};

export const needsSlowerTry = (lesson, results) => {
  const latest = triesAt(lesson, results).slice(-FAILURES_BEFORE_SLOWER);
  return (
    latest.filter(({ passed }) => !passed).length === FAILURES_BEFORE_SLOWER
  );
};
