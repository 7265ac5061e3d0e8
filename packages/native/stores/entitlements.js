import {
  EntitlementSchema,
  PREMIUM_PRODUCT,
  verified,
} from '@unocho/core/premium';
import * as v from 'valibot';
import { services } from '../services';
import { createSavedStore } from './savedStore';

export const useEntitlements = createSavedStore({
  name: 'entitlements',
  schema: v.object({ entitlements: v.array(EntitlementSchema) }),
  initial: () => ({ entitlements: [] }),
});

const answerTo = (asking) => asking.catch(() => ({ status: 'unavailable' }));

const settle = async (asking) => {
  const answer = await answerTo(asking);
  const before = useEntitlements.getState().entitlements;
  const entitlements = verified(before, answer, new Date());
  if (entitlements !== before && entitlements.length)
    await useEntitlements.setState({ entitlements });
  return answer.status;
};

export const verifyEntitlements = () =>
  settle(services.billing.getActiveEntitlements());

export const purchase = (productId) =>
  settle(services.billing.purchase(productId));

export const restorePurchases = () => settle(services.billing.restore());

/** The premium product with its price, or null if it is not on sale now. */
export const loadOffer = async () => {
  const { products } = await answerTo(services.billing.getProducts());
  return products?.find(({ id }) => id === PREMIUM_PRODUCT) ?? null;
};
