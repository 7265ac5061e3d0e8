import { MAX_MANIFEST_BYTES } from '@unocho/core/catalogue';
import assert from 'node:assert/strict';
import { appendFileSync } from 'node:fs';
import { describe, test } from 'node:test';
import { makeCatalogue } from '../../test/support/catalogue.js';
import { serveCatalogue } from '../../test/support/catalogueServer.js';
import { createCatalogueClient } from './client.js';

// Less than the 4 s that a trickle lasts, and far more than its pauses.
const SHORT_PATIENCE_MS = 3000;

const open = async (context, faults, patienceMs) => {
  const content = await makeCatalogue();
  const server = await serveCatalogue(content.folder);
  context.after(server.close);
  context.after(content.remove);
  Object.assign(server.faults, faults);
  const client = createCatalogueClient({ url: server.url, patienceMs });
  return { content, server, client };
};

describe('against a faulty server', { concurrency: true }, () => {
  for (const [part, fault, status, patienceMs] of [
    ['manifest', 'silent', 'slow', SHORT_PATIENCE_MS],
    ['manifest', 'trickling', 'slow', SHORT_PATIENCE_MS],
    ['manifest', 'refusing', 'refused'],
    ['manifest', 'nonsense', 'invalid'],
    ['manifest', 'shortened', 'invalid'],
    ['manifest', 'dropped', 'unavailable'],
    ['audio', 'silent', 'slow', SHORT_PATIENCE_MS],
    ['audio', 'stalled', 'slow', SHORT_PATIENCE_MS],
    ['audio', 'trickling', 'ok', SHORT_PATIENCE_MS],
    ['audio', 'refusing', 'refused'],
    ['audio', 'dropped', 'cutOff'],
    ['audio', 'shortened', 'cutOff'],
    ['audio', 'oversized', 'invalid'],
  ]) {
    test(`${fault} ${part} is ${status}`, async (context) => {
      const { client } = await open(context, { [part]: fault }, patienceMs);
      const answer = await client.downloadSong('tambora');
      assert.equal(answer.status, status);
      assert.equal(Boolean(answer.cause), status !== 'ok');
    });
  }
});

test('a server that is down is unavailable, until it is back', async (context) => {
  const { server, client } = await open(context);
  server.close();
  const { status, cause } = await client.getManifest();
  assert.deepEqual([status, cause.code], ['unavailable', 'ECONNREFUSED']);
  await server.reopen();
  assert.equal((await client.getManifest()).status, 'ok');
});

test('a manifest past the limit is refused', async (context) => {
  const { content, client } = await open(context);
  appendFileSync(content.manifestPath, ' '.repeat(MAX_MANIFEST_BYTES));
  assert.equal((await client.getManifest()).status, 'invalid');
});

test('a download can be cancelled halfway', async (context) => {
  const { client } = await open(context, { audio: 'stalled' });
  const request = new AbortController();
  const answer = await client.downloadSong('tambora', {
    signal: request.signal,
    onProgress: () => request.abort(),
  });
  assert.equal(answer.status, 'cancelled');
});
