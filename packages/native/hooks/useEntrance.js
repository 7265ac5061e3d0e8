import { useReducedMotion } from 'react-native-reanimated';

const AT_ONCE = { transition: { type: 'timing', duration: 0 } };

/** Props for a sheet or dialog: with reduced motion, it simply appears. */
export const useEntrance = () => (useReducedMotion() ? AT_ONCE : null);
