import { range } from '@unocho/core/numbers';
import { button, expect, test } from './support/app.js';
import {
  band,
  centreOf,
  openEditor,
  place,
  pull,
  saveMap,
  slider,
  THREE_SECTIONS,
} from './support/editor.js';
import { fileSong, linkSong } from './support/songs.js';

const widthOf = async (control) => (await control.boundingBox()).width;

test('a dragged edge takes its neighbour along, and is undone in one step', async ({
  page,
}) => {
  await openEditor(page, linkSong({ sections: THREE_SECTIONS }));
  const cuerpo = band(page, 'cuerpo', 4, 8);
  await cuerpo.click();
  await pull(slider(page, 'End of cuerpo'), (await widthOf(cuerpo)) / 2);
  await expect(band(page, 'coro', 10, 12)).toBeVisible();
  await page.mouse.up();

  await button(page, 'Undo').click();
  await expect(cuerpo).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
  await button(page, 'Redo').click();
  await slider(page, 'Start of cuerpo').press('ArrowRight');
  expect(await saveMap(page)).toBe('intro 0-4, cuerpo 5-10, coro 10-12');
});

test('an edge held at the side scrolls on to the end of the song', async ({
  page,
}) => {
  await openEditor(
    page,
    linkSong({ durationMs: 120_000, sections: [['intro', 0, 4]] }),
  );
  await pull(slider(page, 'End of intro'), 260);
  await expect(band(page, 'intro', 0, 30)).toBeVisible();
  await page.mouse.up();
  expect(await saveMap(page)).toBe('intro 0-30');
});

test('the timeline zooms by button and wheel, and a scroll selects nothing', async ({
  page,
}) => {
  await openEditor(page, linkSong({ sections: THREE_SECTIONS }));
  const cuerpo = band(page, 'cuerpo', 4, 8);
  const usualPx = await widthOf(cuerpo);
  const zoom = async () => (await widthOf(cuerpo)) / usualPx;
  await button(page, 'Zoom out').click();
  await expect.poll(zoom).toBeCloseTo(0.5, 1);
  // This narrow, it lies under the handle of its neighbour.
  const { x, y } = await centreOf(cuerpo);
  await page.mouse.click(x - 8, y);
  await expect(cuerpo).toHaveAttribute('aria-current', 'true');
  await page.mouse.wheel(0, -300);
  await expect.poll(zoom).toBeCloseTo(1, 1);

  await pull(band(page, 'coro', 8, 12), -170);
  await page.mouse.up();
  await expect(band(page, 'intro', 0, 4)).toBeHidden();
  await button(page, 'Back to the playhead').click();
  await expect(cuerpo).toHaveAttribute('aria-current', 'true');
});

test('the view follows the playhead, from wherever the song is moved to', async ({
  page,
}) => {
  await openEditor(
    page,
    fileSong({
      sections: [
        ['coro', 7, 8],
        ['mambo', 9, 15],
      ],
    }),
  );
  await button(page, 'Zoom in').click({ clickCount: 3 });
  await place(page).click();
  await expect(band(page, 'coro', 7, 8)).toBeVisible();
  await expect(band(page, 'mambo', 9, 15)).toBeHidden();

  const { x, y } = await band(page, 'coro', 7, 8).boundingBox();
  await page.mouse.click(x + 5, y - 30);
  await expect(page.getByText('0:28 / 1:00')).toBeVisible();
  await button(page, 'Play').click();
  await expect(band(page, 'mambo', 9, 15)).toBeVisible();
  await expect(button(page, 'Back to the playhead')).toBeHidden();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  const touch = async (control, fingersAt, ending = 'touchEnd') => {
    const page = control.page();
    const input = await page.context().newCDPSession(page);
    const send = (type, touchPoints) =>
      input.send('Input.dispatchTouchEvent', { type, touchPoints });
    const { x, y } = await centreOf(control);
    for (const step of range(21)) {
      await send(
        step ? 'touchMove' : 'touchStart',
        fingersAt(step / 20).map((px) => ({ x: x + px, y })),
      );
    }
    await send(ending, []);
  };

  test.beforeEach(({ page }) =>
    openEditor(page, linkSong({ sections: THREE_SECTIONS })),
  );

  test('a finger drags an edge, and two pinch', async ({ page }) => {
    const coro = band(page, 'coro', 8, 12);
    const usualPx = await widthOf(coro);
    await touch(slider(page, 'End of intro'), (share) => [
      (-usualPx / 2) * share,
    ]);
    await expect(band(page, 'intro', 0, 2)).toBeVisible();
    await touch(coro, (share) => [-30 - 60 * share, 30 + 60 * share]);
    await expect.poll(() => widthOf(coro)).toBeGreaterThan(usualPx * 1.5);
    await coro.tap();
    await expect(coro).toHaveAttribute('aria-current', 'true');
  });

  test('a pinch that begins on an edge zooms, and leaves the edge alone', async ({
    page,
  }) => {
    const cuerpo = button(page, /^cuerpo, eights/);
    const usualPx = await widthOf(cuerpo);
    await touch(slider(page, 'End of intro'), (share) => [
      -50 * share,
      60 + 100 * share,
    ]);
    await expect.poll(() => widthOf(cuerpo)).toBeGreaterThan(usualPx * 1.5);
    expect(await saveMap(page)).toBe('intro 0-4, cuerpo 4-8, coro 8-12');
  });

  test('a drag that the system takes over is no edit', async ({ page }) => {
    const edge = slider(page, 'End of intro');
    await touch(edge, (share) => [50 * share], 'touchCancel');
    await expect(band(page, 'intro', 0, 4)).toBeVisible();
    expect(await saveMap(page)).toBe('intro 0-4, cuerpo 4-8, coro 8-12');
  });
});
