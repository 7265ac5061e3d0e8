import { PREMIUM_PRODUCT } from '@unocho/core/premium';
import { test } from 'node:test';
import { testBillingContract } from '../../test/support/billingContract.js';
import { standInBilling } from './standInBilling.js';

testBillingContract(test, ({ isOnline, isOwned, payment }) => {
  let bought = isOwned ? PREMIUM_PRODUCT : null;
  return standInBilling(async () => payment, {
    navigator: { onLine: isOnline },
    localStorage: { getItem: () => bought, setItem: (_, id) => (bought = id) },
  });
});
