import { range } from '@unocho/core/numbers';
import { setTimeout as sleep } from 'node:timers/promises';
import { hasTouch } from './finger.js';

const tapEvents = (place) => [
  ['Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [place] }],
  ['Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] }],
];

const clickEvents = (place) =>
  ['mousePressed', 'mouseReleased'].map((type) => [
    'Input.dispatchMouseEvent',
    { type, ...place, button: 'left', clickCount: 1 },
  ]);

/**
 * Taps a control at wall times. Each event is stamped with its time, as a
 * touch screen does, so a busy machine delivers it late but not wrong.
 */
export const tapAt = async (control, epochTimesMs) => {
  const page = control.page();
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  const input = await page.context().newCDPSession(page);
  const events = ((await hasTouch(page)) ? tapEvents : clickEvents)({
    x: x + width / 2,
    y: y + height / 2,
  });
  const sent = [];
  for (const epochMs of epochTimesMs) {
    await sleep(Math.max(0, epochMs + 3 - Date.now()));
    for (const [method, event] of events) {
      sent.push(input.send(method, { ...event, timestamp: epochMs / 1000 }));
    }
  }
  await Promise.all(sent);
  await input.detach();
};

/** Taps evenly from now, and gives the wall time at which the next would be. */
export const tapEvenly = async (control, { taps, gapMs }) => {
  const startMs = Date.now() + 300;
  await tapAt(
    control,
    range(taps).map((tap) => startMs + tap * gapMs),
  );
  return startMs + taps * gapMs;
};

/** Presses a slider part of the way along. */
export const slideTo = async (slider, share) => {
  const { width, height } = await slider.boundingBox();
  await slider.click({ position: { x: width * share, y: height / 2 } });
};
