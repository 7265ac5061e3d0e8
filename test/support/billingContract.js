import { PREMIUM_PRODUCT } from '@unocho/core/premium';
import assert from 'node:assert/strict';

const OWNED = { status: 'ok', productIds: [PREMIUM_PRODUCT] };
const NOTHING_OWNED = { status: 'ok', productIds: [] };

/**
 * The tests that every `Billing` must pass, under node:test's or jest's `test`.
 * `open({ isOnline, isOwned, payment })` gives an adapter to a store in that
 * state, whose payment sheet ends as `payment`: ok, cancelled or declined.
 */
export const testBillingContract = (test, open) => {
  const billingWith = (state) =>
    open({ isOnline: true, isOwned: false, payment: 'ok', ...state });

  test('Premium is on sale, with its price as text', async () => {
    const { status, products } = await (await billingWith()).getProducts();
    assert.equal(status, 'ok');
    assert.match(products.find(({ id }) => id === PREMIUM_PRODUCT).price, /\d/);
  });

  test('a purchase is owned from then on', async () => {
    const billing = await billingWith();
    assert.deepEqual(await billing.restore(), NOTHING_OWNED);
    assert.deepEqual(await billing.purchase(PREMIUM_PRODUCT), OWNED);
    assert.deepEqual(await billing.getActiveEntitlements(), OWNED);
  });

  for (const status of ['cancelled', 'declined']) {
    test(`a ${status} purchase says so, and buys nothing`, async () => {
      const billing = await billingWith({ payment: status });
      assert.deepEqual(await billing.purchase(PREMIUM_PRODUCT), { status });
      assert.deepEqual(await billing.getActiveEntitlements(), NOTHING_OWNED);
    });
  }

  test('what the account already owns is restored, or bought again, as ok', async () => {
    const billing = await billingWith({ isOwned: true });
    assert.deepEqual(await billing.restore(), OWNED);
    assert.deepEqual(await billing.purchase(PREMIUM_PRODUCT), OWNED);
  });

  // An ok with nothing in it would take Premium away.
  test('a store out of reach is unavailable, and no call rejects', async () => {
    const billing = await billingWith({ isOnline: false, isOwned: true });
    for (const answer of await Promise.all([
      billing.getProducts(),
      billing.purchase(PREMIUM_PRODUCT),
      billing.restore(),
      billing.getActiveEntitlements(),
    ])) {
      assert.deepEqual(answer, { status: 'unavailable' });
    }
  });
};
