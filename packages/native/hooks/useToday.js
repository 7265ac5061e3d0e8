import { localDayOf } from '@unocho/core/practice';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const today = () => localDayOf(new Date());

const watchDay = (onChange) => {
  const timer = setInterval(onChange, 60_000);
  const waking = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    waking.remove();
  };
};

/** The local day, which moves on at midnight even if nothing else renders. */
export const useToday = () => useSyncExternalStore(watchDay, today);
