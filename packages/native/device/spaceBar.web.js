const KEEPS_ITS_SPACE = 'input, textarea, [aria-modal]';

/** Reports each press of the space bar, until the result is called. */
export const onSpaceBar = (listener) => {
  const listening = new AbortController();
  let hasTabbed = false;
  const onKey = (event) => {
    hasTabbed ||= event.code === 'Tab';
    if (event.code !== 'Space' || event.target.closest(KEEPS_ITS_SPACE)) return;
    // So does a chip or a switch that was reached by keyboard.
    if (hasTabbed && event.target.matches('[aria-checked]')) return;
    // Or it would also press the last button clicked. Enter still does.
    event.preventDefault();
    event.stopPropagation();
    if (event.type === 'keydown' && !event.repeat) listener(event.timeStamp);
  };
  const options = { capture: true, signal: listening.signal };
  window.addEventListener('pointerdown', () => (hasTabbed = false), options);
  window.addEventListener('keydown', onKey, options);
  window.addEventListener('keyup', onKey, options);
  return () => listening.abort();
};
