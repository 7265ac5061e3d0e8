export { useReducedMotion } from 'react-native-reanimated';

export const SCREENS_SLIDE = true;

/** The style of a view that moves on every frame. A phone needs none. */
export const MOVING = {};
