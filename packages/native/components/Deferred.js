import { useIsPainted } from '../hooks/useIsPainted';

/** Drawn a frame after what is around it, which then answers a press sooner. */
export const Deferred = ({ children }) => (useIsPainted() ? children : null);
