import { range } from '@unocho/core/numbers';
import { button, expect, openApp, test } from './support/app.js';
import { centreOf, openEditor } from './support/editor.js';
import { fileSong } from './support/songs.js';

test.use({ hasTouch: true });

const song = fileSong({ sections: [['intro', 0, 4]] });
const songs = range(60).map((index) => ({
  ...song,
  id: `son-${index}`,
  title: `Son ${index}.`,
}));
const row = (page, index) => button(page, new RegExp(`^Son ${index}\\.`));

const fingerOn = async (page) => {
  const input = await page.context().newCDPSession(page);
  return (type, touchPoints = []) =>
    input.send('Input.dispatchTouchEvent', { type, touchPoints });
};

const swipe = async (control, { across = 0, down = 0 }) => {
  const { x, y } = await centreOf(control);
  const finger = await fingerOn(control.page());
  await finger('touchStart', [{ x, y }]);
  for (const tenths of range(11)) {
    await finger('touchMove', [
      { x: x + (across * tenths) / 10, y: y + (down * tenths) / 10 },
    ]);
  }
  await finger('touchEnd');
};

test('a tap presses once, and a disabled control not at all', async ({
  page,
}) => {
  await openEditor(page, song);
  await button(page, 'End: more').tap();
  await button(page, 'Previous section').tap({ force: true });
  await button(page, 'End: more').tap();
  await expect(button(page, 'intro, eights 0 to 6')).toHaveAttribute(
    'aria-current',
    'true',
  );
});

test('a scroll that begins on a row does not open it', async ({ page }) => {
  await openApp(page, { path: '/library', songs });
  await swipe(row(page, 4), { down: -300 });
  await expect(row(page, 0)).not.toBeInViewport();
  await expect(page).toHaveURL('/library');
});

test('a tap on a result puts the search keyboard away for good', async ({
  page,
}) => {
  await openApp(page, { path: '/library', songs });
  await page.getByRole('searchbox').fill('son 42');
  await expect(row(page, 0)).toBeHidden();
  await row(page, 42).tap();
  await button(page, 'Back').tap();
  await expect(row(page, 42)).toBeFocused();
});

test('a swiped row closes at a tap, and is closed when it shows another song', async ({
  page,
}) => {
  await openApp(page, { path: '/library', songs });
  const leftOf = async (index) => (await row(page, index).boundingBox()).x;
  const closedX = await leftOf(0);
  const open = async () => {
    await swipe(row(page, 0), { across: -140 });
    await expect(button(page, 'Delete')).toBeVisible();
  };

  await open();
  await page.touchscreen.tap(100, (await centreOf(row(page, 0))).y);
  await expect(button(page, 'Delete')).toBeHidden();
  await expect(page).toHaveURL('/library');

  await open();
  await page.getByRole('searchbox').fill('son 5');
  await expect(row(page, 0)).toBeHidden();
  await expect(button(page, 'Delete')).toBeHidden();
  for (const index of [5, 15, 25, 35, 45, 50]) {
    expect(await leftOf(index)).toBe(closedX);
  }
});

test("a double press does not select a control's label", async ({ page }) => {
  await openApp(page, { path: '/library' });
  await page.getByRole('radio', { name: 'Bachata' }).dblclick();
  await expect(page.getByRole('radio', { name: 'Bachata' })).toBeChecked();
  expect(await page.evaluate(() => String(getSelection()))).toBe('');
});
