import { useCallback, useRef } from 'react';

/** The latest handler under one identity, for gestures and memoised views. */
export const useSteadyHandler = (handler) => {
  const latest = useRef();
  latest.current = handler;
  return useCallback((...values) => latest.current(...values), []);
};
