import * as v from 'valibot';

export const PREMIUM_PRODUCT = 'app.unocho.premium';

export const EntitlementSchema = v.object({
  productId: v.string(),
  active: v.boolean(),
  verifiedAt: v.pipe(v.string(), v.isoTimestamp()),
});

export const hasPremium = (entitlements) =>
  entitlements.some(
    ({ productId, active }) => active && productId === PREMIUM_PRODUCT,
  );

/** The one rule for songs, lessons and guides. */
export const isLocked = ({ premium }, entitlements) =>
  Boolean(premium) && !hasPremium(entitlements);

/**
 * The entitlements after the store was asked what is owned. Only a clear
 * answer changes them: a store that cannot be reached takes nothing away.
 */
export const verified = (entitlements, { status, productIds }, now) => {
  if (status !== 'ok') return entitlements;
  const known = entitlements.map(({ productId }) => productId);
  return [...new Set([...known, ...productIds])].map((productId) => ({
    productId,
    active: productIds.includes(productId),
    verifiedAt: now.toISOString(),
  }));
};
