import { useEffect } from 'react';
import { timePractice } from '../stores/practice';

export const usePracticeTime = (isPractising) =>
  useEffect(() => (isPractising ? timePractice() : undefined), [isPractising]);
