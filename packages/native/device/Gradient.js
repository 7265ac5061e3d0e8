import { LinearGradient } from 'expo-linear-gradient';

const ACROSS = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

/** `colors` across a view, or down it, each at its share in `locations`. */
export const Gradient = ({ runsDown, ...props }) => (
  <LinearGradient {...(!runsDown && ACROSS)} {...props} />
);
