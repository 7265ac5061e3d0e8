import { SCENES, stageFor } from './scenes/index.js';
import { axeFaults, controlFaults, wordFaults } from './support/access.js';
import { expect, test } from './support/app.js';

const OPENING_MS = 300;
const SETTLING_MS = 1000;

const drawn = (page) =>
  page.evaluate(async () => {
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  });

const faultsOn = async (page) => {
  const faults = [];
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await drawn(page);
    faults.push(...(await axeFaults(page)));
  }
  return faults.concat(await controlFaults(page), await wordFaults(page));
};

const audit = async (page, state) => {
  await page.waitForTimeout(OPENING_MS);
  // A fault counts only if it is still there once the screen has settled.
  if (!(await faultsOn(page)).length) return;
  await page.waitForTimeout(SETTLING_MS);
  expect.soft(await faultsOn(page), state).toEqual([]);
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
