/*
 * The app ignores a tap on a control that has just appeared under the finger,
 * and Playwright presses far sooner than a person could. So a locator's `click`,
 * `dblclick` and `tap` first wait, if they aim where the last tap fell.
 * `page.mouse`, `page.touchscreen` and `tapAt` never wait: use those for a tap
 * that is meant to be stray.
 *
 * Phones are the product, so on a touch screen a single `click` is a tap too.
 */

import { SAME_PLACE_POINTS, tappingMs } from '@unocho/core/touch';
import { setTimeout as sleep } from 'node:timers/promises';

const SPARE_MS = 30;
const SETTLING_MS = 2000;

const recordTaps = () => {
  let before = {};
  const record = ({ target, clientX: x, clientY: y, timeStamp: atMs }) => {
    const control = target.closest('[role]');
    const gapMs = control === before.control ? atMs - before.atMs : 0;
    // Of the buttons, only those that are tapped to music take no click.
    const isTimed = control?.role === 'button' && !control.onclick;
    before = window.lastTap = {
      control,
      label: control?.ariaLabel,
      isTimed,
      x,
      y,
      atMs,
      gapMs,
    };
  };
  addEventListener('pointerdown', record, true);
  addEventListener('pointerup', (up) => (before.upMs = up.timeStamp), true);
};

const lastTapFrom = (element) => {
  if (!window.lastTap) return null;
  const {
    control,
    label,
    isTimed,
    x,
    y,
    atMs,
    upMs = atMs,
    gapMs,
  } = window.lastTap;
  // A pad takes its own taps at any pace.
  if (isTimed && control === element && label === element.ariaLabel)
    return null;
  const { left, top, width, height } = element.getBoundingClientRect();
  return {
    // A slider is pressed anywhere along its width.
    distance: Math.hypot(
      element.role === 'slider' ? 0 : left + width / 2 - x,
      top + height / 2 - y,
    ),
    agoMs: performance.now() - upMs,
    isTimed,
    gapMs,
  };
};

const msToWait = (tap) => (tap ? tappingMs(tap) + SPARE_MS - tap.agoMs : 0);

export const waitToAim = async (control) => {
  if (msToWait(await control.evaluate(lastTapFrom)) <= 0) return;
  // It may yet slide or scroll to under the finger, or be covered meanwhile.
  await control
    .scrollIntoViewIfNeeded({ timeout: SETTLING_MS })
    .catch(() => {});
  const tap = await control.evaluate(lastTapFrom);
  if (tap?.distance <= SAME_PLACE_POINTS + 1)
    await sleep(Math.max(0, msToWait(tap)));
};

export const hasTouch = (page) =>
  page.evaluate(() => navigator.maxTouchPoints > 0);

const prepared = new WeakSet();

const isNew = (thing) => !prepared.has(thing) && prepared.add(thing);

export const pressLikeAPerson = async (page) => {
  if (isNew(page.context())) await page.context().addInitScript(recordTaps);
  // Playwright has no hook before an action that knows the action's target.
  const locators = Object.getPrototypeOf(page.locator('body'));
  if (!isNew(locators)) return;
  const { tap } = locators;
  for (const name of ['click', 'dblclick', 'tap']) {
    const press = locators[name];
    locators[name] = async function (options) {
      await waitToAim(this);
      const isTap =
        name === 'click' &&
        !options?.clickCount &&
        (await hasTouch(this.page()));
      await (isTap ? tap : press).call(this, options);
    };
  }
};
