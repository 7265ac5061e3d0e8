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
