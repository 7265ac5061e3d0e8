import { PREMIUM_PRODUCT } from '@unocho/core/premium';

// Like a store account, this outlives a reload and "Delete all my data".
const ACCOUNT = 'unocho-stand-in-purchase';

/** A `Billing` that charges nothing. `chooseStatus` ends each purchase. */
export const standInBilling = (chooseStatus, browser = globalThis) => {
  const owned = () => ({
    status: 'ok',
    productIds: [browser.localStorage.getItem(ACCOUNT)].filter(Boolean),
  });
  const ifOnline =
    (answer) =>
    async (...values) =>
      browser.navigator.onLine ? answer(...values) : { status: 'unavailable' };

  return {
    getProducts: ifOnline(() => ({
      status: 'ok',
      products: [{ id: PREMIUM_PRODUCT, price: '$0.00' }],
    })),
    purchase: ifOnline(async (productId) => {
      const status = await chooseStatus();
      if (status !== 'ok') return { status };
      browser.localStorage.setItem(ACCOUNT, productId);
      return owned();
    }),
    restore: ifOnline(owned),
    getActiveEntitlements: ifOnline(owned),
  };
};
