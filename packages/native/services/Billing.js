const unavailable = async () => ({ status: 'unavailable' });

/**
 * What the app asks of a store's billing, and what it hears when it was given
 * none. Each answer has a `status`: ok, cancelled, declined or unavailable.
 *
 * With ok, `getProducts()` gives `products`, each `{ id, price }` with the
 * price as the store words it. `purchase(productId)`, `restore()` and
 * `getActiveEntitlements()` give `productIds`: everything that is now owned.
 */
export const NO_BILLING = {
  getProducts: unavailable,
  purchase: unavailable,
  restore: unavailable,
  getActiveEntitlements: unavailable,
};
