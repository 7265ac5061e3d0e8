import { EntitlementSchema } from '@unocho/core/premium';
import * as v from 'valibot';
import { createSavedStore } from './savedStore';

export const useEntitlements = createSavedStore({
  name: 'entitlements',
  schema: v.object({ entitlements: v.array(EntitlementSchema) }),
  initial: () => ({ entitlements: [] }),
});
