import { LinearGradient } from 'expo-linear-gradient';

const ACROSS = { start: { x: 0, y: 0 }, end: { x: 1, y: 0 } };

/** `colors` from left to right, each at its share of the width in `locations`. */
export const Stripes = (props) => <LinearGradient {...ACROSS} {...props} />;
