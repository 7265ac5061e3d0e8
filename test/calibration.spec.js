import {
  LISTENING_CLICKS,
  TAPPED_CLICKS,
  timeOfClick,
} from '@unocho/core/calibration';
import { range } from '@unocho/core/numbers';
import { button, expect, openApp, test } from './support/app.js';
import { planFor, tapPadAt, trainerWith } from './support/rounds.js';
import { storedState } from './support/storage.js';

const BLUETOOTH_MS = 300;

const latencyOf = async (page) =>
  (await storedState(page, 'profile')).latencyMs;

const measure = async (page) => {
  await button(page, 'Measure by tapping').click();
  await tapPadAt(
    page,
    range(TAPPED_CLICKS).map(
      (tap) => timeOfClick(LISTENING_CLICKS + tap) + BLUETOOTH_MS,
    ),
  );
};

test(
  "Bluetooth's 300 ms is noticed, measured, and then taken off every tap",
  { tag: '@realtime' },
  async ({ page }) => {
    const trainer = trainerWith({ bpm: 160 });
    const lateTaps = planFor(trainer).targets.map(
      ({ ms }) => ms + BLUETOOTH_MS,
    );
    await openApp(page, { path: '/train/tap', stores: { trainer } });
    await button(page, 'Start').click();
    await tapPadAt(page, lateTaps);
    await expect(
      page.getByLabel('0% right beat', { exact: true }),
    ).toBeVisible();

    await button(page, 'Calibrate').click();
    await measure(page);
    await button(page, 'Done').click();
    await expect
      .poll(async () => Math.abs((await latencyOf(page)) - BLUETOOTH_MS))
      .toBeLessThan(25);

    await button(page, 'Go again').click();
    await tapPadAt(page, lateTaps);
    await expect(page.getByLabel('100% right beat')).toBeVisible();
    await expect(button(page, 'Calibrate')).toBeHidden();
  },
);
