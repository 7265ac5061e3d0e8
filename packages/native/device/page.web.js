import { afterPaint } from './afterPaint';

export const setPageLanguage = (locale) => {
  document.documentElement.lang = locale;
};

const lastFocused = new WeakMap();

const isFocusLost = () =>
  document.activeElement.matches('body, [aria-hidden="true"] *');

const focusableTitle = (screen) => {
  const title = screen.querySelector('h1');
  title.tabIndex = -1;
  title.style.outline = 'none';
  return title;
};

/**
 * Lets the keyboard into a screen, where it last was or else at the title,
 * until the result is called. Screens behind others stay in the page.
 */
export const holdFocus = (screen) => {
  const remember = ({ target }) => lastFocused.set(screen, target);
  screen.inert = false;
  screen.addEventListener('focusin', remember);
  afterPaint().then(() => {
    if (screen.inert || !isFocusLost()) return;
    const last = lastFocused.get(screen);
    (last?.isConnected ? last : focusableTitle(screen)).focus({
      preventScroll: true,
    });
  });
  return () => {
    screen.removeEventListener('focusin', remember);
    screen.inert = true;
  };
};
