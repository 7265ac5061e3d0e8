import { afterPaint } from './afterPaint';

export const setPageLanguage = (locale) => {
  document.documentElement.lang = locale;
};

export const setPageTitle = (title = 'Unocho') => {
  document.title = title === 'Unocho' ? title : `${title} · Unocho`;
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
 * Puts the keyboard into a screen, where it last was or else at the title, and
 * follows it until the result is called.
 */
export const holdFocus = (screen) => {
  let isInFront = true;
  const remember = ({ target }) => lastFocused.set(screen, target);
  screen.addEventListener('focusin', remember);
  afterPaint().then(() => {
    if (!isInFront || !isFocusLost()) return;
    const last = lastFocused.get(screen);
    (last?.isConnected ? last : focusableTitle(screen)).focus({
      preventScroll: true,
    });
  });
  return () => {
    isInFront = false;
    screen.removeEventListener('focusin', remember);
  };
};
