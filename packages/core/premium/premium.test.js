import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isLocked, PREMIUM_PRODUCT, verified } from './index.js';

const lesson = { premium: true };
const owning = (...productIds) => ({ status: 'ok', productIds });
const bought = verified([], owning(PREMIUM_PRODUCT), new Date(0));

test('only premium items are locked, and only until premium is owned', () => {
  assert.equal(isLocked({ premium: false }, []), false);
  assert.equal(isLocked(lesson, []), true);
  assert.equal(
    isLocked(lesson, verified([], owning('other'), new Date())),
    true,
  );
  assert.equal(isLocked(lesson, bought), false);
});

test('anything short of a clear answer keeps what was verified', () => {
  for (const status of ['cancelled', 'declined', 'unavailable']) {
    assert.equal(verified(bought, { status }, new Date()), bought);
  }
});

test('a clear "not owned" ends the entitlement', () => {
  assert.deepEqual(verified(bought, owning(), new Date(1000)), [
    {
      productId: PREMIUM_PRODUCT,
      active: false,
      verifiedAt: '1970-01-01T00:00:01.000Z',
    },
  ]);
});
