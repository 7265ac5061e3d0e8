import {
  EntitlementSchema,
  PREMIUM_PRODUCT,
  verified,
} from '@unocho/core/premium';
import pTimeout from 'p-timeout';
import * as v from 'valibot';
import { logError } from '../device/errorLog';
import { services } from '../services';
import { createSavedStore } from './savedStore';

export const useEntitlements = createSavedStore({
  name: 'entitlements',
  schema: v.object({ entitlements: v.array(EntitlementSchema) }),
  initial: () => ({ entitlements: [] }),
});

const PRICE_WAIT_MS = 10_000;
// Buying and restoring may have the user sign in first.
const ACCOUNT_WAIT_MS = 60_000;

const answerTo = (asking) =>
  asking.catch((error) => {
    logError(error);
    return { status: 'unavailable' };
  });

const within = (milliseconds, asking) =>
  pTimeout(asking, { milliseconds, fallback: () => ({ status: 'slow' }) });

// This outlasts the wait, so a payment that is confirmed late still counts.
const keepAnswer = async (asking) => {
  const answer = await answerTo(asking);
  const before = useEntitlements.getState().entitlements;
  const entitlements = verified(before, answer, new Date());
  if (entitlements !== before && entitlements.length)
    await useEntitlements.setState({ entitlements });
  return answer;
};

export const verifyEntitlements = () =>
  keepAnswer(services.billing.getActiveEntitlements());

export const purchase = (productId) =>
  within(ACCOUNT_WAIT_MS, keepAnswer(services.billing.purchase(productId)));

export const restorePurchases = () =>
  within(ACCOUNT_WAIT_MS, keepAnswer(services.billing.restore()));

/** `{ offer }`, the premium product with its price, or else a `status`. */
export const loadOffer = async () => {
  const { status, products } = await within(
    PRICE_WAIT_MS,
    answerTo(services.billing.getProducts()),
  );
  const offer = products?.find(({ id }) => id === PREMIUM_PRODUCT);
  if (offer) return { offer };
  return { status: status === 'slow' ? status : 'unavailable' };
};
