const lessMotion = matchMedia('(prefers-reduced-motion: reduce)');

export const useReducedMotion = () => lessMotion.matches;

// A slide would share the thread that is drawing the next screen.
export const SCREENS_SLIDE = false;

// On a layer of its own, so that the page is not painted again behind it.
export const MOVING = { willChange: 'transform' };
