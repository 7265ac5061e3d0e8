import { practisedDays, streaksOf, trainedDays } from '@unocho/core/progress';
import { useMemo } from 'react';
import { useLessonResults } from '../stores/lessonResults';
import { usePractice } from '../stores/practice';
import { useSessions } from '../stores/sessions';
import { useToday } from './useToday';

/** The `current` and `best` streaks, and the `days` that were practised. */
export const useStreak = () => {
  const { sessions } = useSessions();
  const { results } = useLessonResults();
  const { msByDay } = usePractice();
  const today = useToday();
  // Kept apart from the minutes, which change while the music plays.
  const trained = useMemo(
    () => trainedDays({ sessions, results }),
    [sessions, results],
  );
  return useMemo(() => {
    const days = practisedDays(trained, msByDay);
    return { ...streaksOf(days, today), days };
  }, [trained, msByDay, today]);
};
