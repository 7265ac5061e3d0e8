// Asking Reanimated would load all of it at launch.
const lessMotion = matchMedia('(prefers-reduced-motion: reduce)');

export const useReducedMotion = () => lessMotion.matches;
