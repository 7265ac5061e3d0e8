import {
  LISTENING_CLICKS,
  TAPPED_CLICKS,
  timeOfClick,
} from '@unocho/core/calibration';
import { range } from '@unocho/core/numbers';
import { button, expect, openApp, test } from './support/app.js';
import { tapPadAt } from './support/rounds.js';
import { storedState } from './support/storage.js';

test.use({ hasTouch: true });

const BLUETOOTH_MS = 300;

const latencyOf = async (page) =>
  (await storedState(page, 'profile')).latencyMs;

test(
  "Bluetooth's 300 ms is measured from taps",
  { tag: '@realtime' },
  async ({ page }) => {
    await openApp(page, { path: '/train/tap' });
    await button(page, 'Calibrate').click();
    await button(page, 'Measure by tapping').click();
    await tapPadAt(
      page,
      range(TAPPED_CLICKS).map(
        (tap) => timeOfClick(LISTENING_CLICKS + tap) + BLUETOOTH_MS,
      ),
    );
    await button(page, 'Done').click();
    await expect
      .poll(async () => Math.abs((await latencyOf(page)) - BLUETOOTH_MS))
      .toBeLessThan(25);
  },
);
