const WHEEL_PX_PER_DOUBLING = 300;
// A trackpad's pinch comes as a wheel with Ctrl held, in much smaller steps.
const PINCH_PX_PER_DOUBLING = 70;

/**
 * Reports a wheel or trackpad over a view as `{ x, scrollPx, scale }`, until
 * the result is called. Up and down zooms; sideways, or with Shift, scrolls.
 */
export const onWheel = (view, listener) => {
  const hear = (event) => {
    event.preventDefault();
    const { deltaX, deltaY, shiftKey, ctrlKey } = event;
    const scrolls = shiftKey || Math.abs(deltaX) > Math.abs(deltaY);
    const doublingPx = ctrlKey ? PINCH_PX_PER_DOUBLING : WHEEL_PX_PER_DOUBLING;
    listener({
      x: event.clientX - view.getBoundingClientRect().left,
      scrollPx: scrolls ? deltaX || deltaY : 0,
      scale: scrolls ? 1 : 2 ** (-deltaY / doublingPx),
    });
  };
  view.addEventListener('wheel', hear, { passive: false });
  return () => view.removeEventListener('wheel', hear);
};
