import { useRef, useState } from 'react';
import { logError } from '../device/errorLog';
import { useSteadyHandler } from './useSteadyHandler';

/**
 * Runs an async action one at a time, so that a double press does it once,
 * and keeps what it threw for a `ProblemNotice`.
 */
export const useAction = (action) => {
  const isRunning = useRef(false);
  const [state, setState] = useState({ isBusy: false, error: null });

  const run = useSteadyHandler(async (...values) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ isBusy: true, error: null });
    let error = null;
    try {
      await action(...values);
    } catch (thrown) {
      error = thrown;
      logError(error);
    }
    isRunning.current = false;
    setState({ isBusy: false, error });
  });

  return { ...state, run };
};
