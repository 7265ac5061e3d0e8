// Writes screenshots/<language>-<scheme>-<size>/<state>.png. VIEWS is a pattern
// for the folders that are wanted.
import { test } from '@playwright/test';
import { fromRoot } from '@unocho/scripts/tasks/run.js';
import { SCENES, stageFor } from '../scenes/index.js';

const SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 320, height: 568 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1366, height: 768 },
  // The desktop at 200%.
  zoomed: { width: 683, height: 384 },
};
const WANTED = new RegExp(process.env.VIEWS ?? '');
const OPENING_MS = 600;
const REDRAW_MS = 250;

const capture = async (page, language, state) => {
  await page.waitForTimeout(OPENING_MS);
  for (const [size, viewport] of Object.entries(SIZES)) {
    for (const colorScheme of ['light', 'dark']) {
      const view = `${language}-${colorScheme}-${size}`;
      if (!WANTED.test(view)) continue;
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(REDRAW_MS);
      await page.screenshot({
        path: fromRoot('screenshots', view, `${state}.png`),
      });
    }
  }
  await page.setViewportSize(SIZES.phone);
  await page.waitForTimeout(REDRAW_MS);
};

for (const [name, play] of Object.entries(SCENES)) {
  test(name, ({ page }, { project }) =>
    play(
      stageFor(page, project.name, (state, shown = page) =>
        capture(shown, project.name, state),
      ),
    ),
  );
}
