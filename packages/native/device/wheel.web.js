import { sum } from '@unocho/core/numbers';
import { oncePerFrame } from './frames';

const WHEEL_PX_PER_DOUBLING = 300;
// A trackpad's pinch comes as a wheel with Ctrl held, in much smaller steps.
const PINCH_PX_PER_DOUBLING = 70;

/**
 * Reports a wheel or trackpad over a view as `{ x, scrollPx, scale }`, until
 * the result is called. Up and down zooms; sideways, or with Shift, scrolls.
 */
export const onWheel = (view, listener) => {
  const report = oncePerFrame((events) => {
    const { clientX, shiftKey, ctrlKey } = events.at(-1);
    const deltaX = sum(events.map((event) => event.deltaX));
    const deltaY = sum(events.map((event) => event.deltaY));
    const scrolls = shiftKey || Math.abs(deltaX) > Math.abs(deltaY);
    const doublingPx = ctrlKey ? PINCH_PX_PER_DOUBLING : WHEEL_PX_PER_DOUBLING;
    listener({
      x: clientX - view.getBoundingClientRect().left,
      scrollPx: scrolls ? deltaX || deltaY : 0,
      scale: scrolls ? 1 : 2 ** (-deltaY / doublingPx),
    });
  });
  const hear = (event) => {
    event.preventDefault();
    report(event);
  };
  view.addEventListener('wheel', hear, { passive: false });
  return () => view.removeEventListener('wheel', hear);
};
