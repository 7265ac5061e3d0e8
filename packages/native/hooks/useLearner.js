import { useLessonResults } from '../stores/lessonResults';
import { useProfile } from '../stores/profile';
import { useLocks } from './useLocks';

/** The learner that the rules of `@unocho/core/learning` ask for. */
export const useLearner = () => ({
  level: useProfile(({ level }) => level),
  danceFocus: useProfile(({ danceFocus }) => danceFocus),
  results: useLessonResults(({ results }) => results),
  isLocked: useLocks(),
});
