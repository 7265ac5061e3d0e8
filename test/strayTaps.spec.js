import { button, expect, openApp } from './support/app.js';
import { openEditor, saveMap, THREE_SECTIONS } from './support/editor.js';
import { fileSong, linkSong } from './support/songs.js';
import { storedSongs } from './support/storage.js';
import { test } from './support/withCatalogue.js';

test.use({ hasTouch: true });

const SLOW_DOUBLE_TAP_MS = 450;

/**
 * Taps a control, waits for what that brings up, and taps the same place again.
 * The taps are stamped, so that a busy machine cannot part them.
 */
const doubleTap = async (control, broughtUp) => {
  await control.scrollIntoViewIfNeeded();
  const { x, y, width, height } = await control.boundingBox();
  const place = { x: x + width / 2, y: y + height / 2 };
  const input = await control.page().context().newCDPSession(control.page());
  const tapAt = async (epochMs) => {
    const send = (type, touchPoints) =>
      input.send('Input.dispatchTouchEvent', {
        type,
        touchPoints,
        timestamp: epochMs / 1000,
      });
    await send('touchStart', [place]);
    await send('touchEnd', []);
  };
  const firstMs = Date.now();
  await tapAt(firstMs);
  await broughtUp.scrollIntoViewIfNeeded();
  await control.page().waitForTimeout(SLOW_DOUBLE_TAP_MS);
  await tapAt(firstMs + SLOW_DOUBLE_TAP_MS);
};

test('a double tap neither answers nor dismisses the question that it asks', async ({
  page,
}) => {
  await openApp(page, { path: '/settings', songs: [linkSong()] });
  await doubleTap(
    button(page, 'Delete all my data'),
    button(page, 'Delete everything'),
  );
  await button(page, 'Cancel').tap();
  expect(await storedSongs(page)).toHaveLength(1);
});

test('a double tap on the bin deletes one section', async ({ page }) => {
  await openEditor(page, fileSong({ sections: THREE_SECTIONS }));
  await doubleTap(
    button(page, 'Delete section'),
    button(page, 'Delete section'),
  );
  expect(await saveMap(page)).toBe('cuerpo 4-8, coro 8-12');
});

test('a double tap on a download does not cancel it', async ({
  page,
  server,
}) => {
  await openApp(page, { path: '/library' });
  server.faults.audio = 'silent';
  const cancel = button(page, /^Cancel.*Tambora/);
  await doubleTap(button(page, 'Download “Tambora”'), cancel);
  await cancel.tap();
  await expect(cancel).toBeHidden();
});

test("a double tap on a link's Stop does not start the count again", async ({
  page,
}) => {
  await openApp(page, { path: '/songs/son/count', songs: [linkSong()] });
  const pad = button(page, /tap when you hear the 1/);
  await pad.press('Enter');
  // Nor does a tap where the pad was move the count.
  const timeline = page.getByRole('slider', { name: 'Place in the song' });
  await timeline.tap();
  await page.waitForTimeout(1100);
  await expect(timeline).toHaveAttribute('aria-valuetext', /^0:/);
  await doubleTap(button(page, 'Stop counting'), pad);
  await expect(pad).toBeVisible();
  await expect(page.getByRole('timer')).toBeHidden();
});

test('a double tap on Back leaves one screen', async ({ page }) => {
  await openApp(page, { path: '/learn' });
  await button(page, 'Guides').tap();
  await button(page, /^Finding the 1/).tap();
  await expect(page).toHaveURL(/guides\/./);
  await doubleTap(button(page, 'Back'), button(page, /^Finding the 1/));
  await button(page, /^Song structure/).tap();
  await expect(page).toHaveTitle('Song structure · Unocho');
});
