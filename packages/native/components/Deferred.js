import { useAFrameLate } from '../hooks/useAFrameLate';

/** Drawn a frame after what is around it, which then answers a press sooner. */
export const Deferred = ({ children }) =>
  useAFrameLate(true, false) ? children : null;
