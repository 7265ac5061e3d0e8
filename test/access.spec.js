import { SCENES, stageFor } from './scenes/index.js';
import { axeFaults, controlFaults, wordFaults } from './support/access.js';
import { expect, test } from './support/app.js';

const OPENING_MS = 300;
const COLOR_RULES = ['color-contrast', 'link-in-text-block'];

const drawIn = async (page, colorScheme) => {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });
};

const audit = async (page, state) => {
  await Promise.all([page.waitForTimeout(OPENING_MS), drawIn(page, 'dark')]);
  // Only the colours differ in the dark.
  const faults = await axeFaults(page, COLOR_RULES);
  await drawIn(page, 'light');
  for (const faultsOn of [axeFaults, controlFaults, wordFaults])
    faults.push(...(await faultsOn(page)));
  expect.soft(faults, state).toEqual([]);
};

// In Spanish, as the other specs read the English.
test.use({ locale: 'es-ES', contextOptions: { reducedMotion: 'reduce' } });

for (const [name, play] of Object.entries(SCENES)) {
  test(`${name}: accessible in light and dark`, ({ page }) => {
    test.slow();
    return play(
      stageFor(page, 'es', (state, shown = page) => audit(shown, state)),
    );
  });
}
