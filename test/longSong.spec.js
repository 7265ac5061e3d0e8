import { range } from '@unocho/core/numbers';
import { writeFileSync } from 'node:fs';
import { button, expect, openApp, test, text } from './support/app.js';
import { markShortWay, saveBeats } from './support/marking.js';
import { saveMap } from './support/editor.js';
import { silentMp3 } from './support/songs.js';
import { audiblePlayers } from './support/sound.js';

const BYTES_A_MINUTE = 960_000;

test(
  'a 50-minute mp3 is imported, marked, mapped and counted, and never decoded',
  { tag: '@realtime' },
  async ({ page }, testInfo) => {
    await page.addInitScript(() => {
      BaseAudioContext.prototype.decodeAudioData = () =>
        reportError(new Error('The song was decoded'));
    });
    const path = testInfo.outputPath('Social.mp3');
    writeFileSync(path, silentMp3(50 * BYTES_A_MINUTE));
    await openApp(page, { path: '/add', profile: { voiceOn: true } });
    const chooser = page.waitForEvent('filechooser');
    await button(page, /Choose a file/).click();
    await (await chooser).setFiles(path);
    await expect(text(page, '50:00')).toBeVisible();
    await button(page, 'Save and mark the beats').click();

    await markShortWay(
      page,
      range(200).map((beat) => beat * 400),
    );
    await expect(text(page, 'too long to analyse')).toBeVisible();
    expect((await saveBeats(page)).bpm).toBeCloseTo(150, -1);

    await button(page, 'Edit map').click();
    await button(page, 'Add section').click();
    expect(await saveMap(page)).toMatch(/^intro 0-/);

    await button(page, 'Count along').click();
    await button(page, 'Pause').waitFor();
    await page.getByRole('slider', { name: 'Place in the song' }).click();
    const count = page.getByRole('timer', { name: 'Count' });
    await expect(count).toHaveText(/[1-4]/);
    await expect(count).toHaveText(/[5-8]/);
    await expect.poll(() => audiblePlayers(page)).toHaveLength(2);
    const [song] = await audiblePlayers(page);
    expect(song.positionMs / 60_000).toBeCloseTo(25, -1);
  },
);
