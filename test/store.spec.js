import { PREMIUM_PRODUCT } from '@unocho/core/premium';
import { button, expect, openApp, test, text } from './support/app.js';
import { storedState } from './support/storage.js';

const buy = async (page, answer) => {
  await page.getByRole('button', { name: 'Get Premium' }).click();
  await expect(text(page, 'Nothing is charged here')).toBeVisible();
  await button(page, answer).click();
};
const storedEntitlements = async (page) =>
  (await storedState(page, 'entitlements'))?.entitlements ?? [];

test('a purchase that does not go through says why, and unlocks nothing', async ({
  page,
}) => {
  await openApp(page, { path: '/store' });
  for (const [answer, message] of [
    ['Cancel', 'The purchase was cancelled'],
    ['Decline', 'The payment was declined'],
    ['Be unavailable', 'The store is unavailable'],
  ]) {
    await buy(page, answer);
    await expect(text(page, message)).toBeVisible();
  }
  await button(page, 'Restore purchases').click();
  await expect(text(page, 'no purchase to restore')).toBeVisible();
  expect(await storedEntitlements(page)).toEqual([]);
});

test('a purchase outlives a reload, ends with a refund, and can be restored', async ({
  page,
}) => {
  await openApp(page, { path: '/store' });
  await buy(page, 'Approve');
  await expect(text(page, 'Premium is yours')).toBeVisible();
  await page.reload();
  await expect(text(page, 'Premium is yours')).toBeVisible();

  const account = await page.evaluate(() => ({ ...localStorage }));
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expect
    .poll(() => storedEntitlements(page))
    .toMatchObject([{ productId: PREMIUM_PRODUCT, active: false }]);

  await page.evaluate(
    (entries) => Object.assign(localStorage, entries),
    account,
  );
  await button(page, 'Restore purchases').click();
  await expect(text(page, 'Premium is yours')).toBeVisible();
});
