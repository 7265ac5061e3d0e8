import { test } from '@playwright/test';
import { fromRoot } from '@unocho/scripts/tasks/run.js';
import { SCENES, stageFor } from '../scenes/index.js';

const STATE_OF_SCENE = {
  tabs: 'home',
  'hearing a file': 'marker-check',
  editor: 'editor',
  'count along': 'count',
};
const PHONE = { width: 390, height: 830 };
const DRAWING_MS = 1000;

test('the picture in the README', async ({ browser, page }) => {
  const pictures = [];
  for (const [scene, wanted] of Object.entries(STATE_OF_SCENE)) {
    const phone = await browser.newPage({ viewport: PHONE });
    const show = async (state) => {
      if (state !== wanted) return;
      await phone.waitForTimeout(DRAWING_MS);
      pictures.push((await phone.screenshot()).toString('base64'));
    };
    await SCENES[scene](stageFor(phone, 'en', show));
    await phone.close();
  }
  await page.setContent(`<!doctype html>
    <body style="display: flex; gap: 22px; width: max-content; margin: 0; padding: 22px; background: #d6d3d1">
      ${pictures.map((png) => `<img src="data:image/png;base64,${png}" style="border-radius: 24px">`).join('')}
    </body>`);
  await page
    .locator('body')
    .screenshot({ path: fromRoot('docs/img/screens.png') });
});
