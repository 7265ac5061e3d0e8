import { PREMIUM_PRODUCT } from '@unocho/core/premium';

// Like a store account, this outlives a reload and "Delete all my data".
const ACCOUNT = 'unocho-stand-in-purchase';

const owned = () => ({
  status: 'ok',
  productIds: [localStorage.getItem(ACCOUNT)].filter(Boolean),
});

const ifOnline =
  (answer) =>
  async (...values) =>
    navigator.onLine ? answer(...values) : { status: 'unavailable' };

/** A `Billing` that charges nothing. `chooseStatus` ends each purchase. */
export const standInBilling = (chooseStatus) => ({
  getProducts: ifOnline(() => ({
    status: 'ok',
    products: [{ id: PREMIUM_PRODUCT, price: '$0.00' }],
  })),
  purchase: ifOnline(async (productId) => {
    const status = await chooseStatus();
    if (status !== 'ok') return { status };
    localStorage.setItem(ACCOUNT, productId);
    return owned();
  }),
  restore: ifOnline(owned),
  getActiveEntitlements: ifOnline(owned),
});
