import { playedDays, streaksOf, trainedDays } from '@unocho/core/progress';
import { useShallow } from 'zustand/react/shallow';
import { useLessonResults } from '../stores/lessonResults';
import { usePractice } from '../stores/practice';
import { useSessions } from '../stores/sessions';
import { useToday } from './useToday';

/** The `current` and `best` streaks, and the `days` that were practised. */
export const useStreak = () => {
  const { sessions } = useSessions();
  const { results } = useLessonResults();
  // Not the minutes themselves, which change while the music plays.
  const played = usePractice(useShallow(({ msByDay }) => playedDays(msByDay)));
  const today = useToday();
  const days = new Set([...trainedDays({ sessions, results }), ...played]);
  return { ...streaksOf(days, today), days };
};
