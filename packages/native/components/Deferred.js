import { useDeferredValue } from 'react';

/** Drawn just after the rest of its screen, which then opens sooner. */
export const Deferred = ({ children }) =>
  useDeferredValue(true, false) ? children : null;
