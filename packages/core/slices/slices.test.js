import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runInSlices } from './index.js';

test('sliced work lets timers run, and stops when it is aborted', async (t) => {
  function* forever() {
    while (true) yield 0.5;
  }
  const aborter = new AbortController();
  const onProgress = t.mock.fn();
  setTimeout(() => aborter.abort());
  const options = { onProgress, signal: aborter.signal };
  assert.equal(await runInSlices(forever(), options), null);
  assert.deepEqual(onProgress.mock.calls[0].arguments, [0.5]);
});
