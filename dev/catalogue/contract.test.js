import { createCatalogueClient } from '@unocho/catalogue/client.js';
import assert from 'node:assert/strict';
import {
  appendFileSync,
  readFileSync,
  rmSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { afterEach, beforeEach, describe, test } from 'node:test';
import { makeCatalogue } from '../../test/support/catalogue.js';
import { serveCatalogue } from '../../test/support/catalogueServer.js';
import { standInCatalogue } from './standInCatalogue.js';

const CLIENTS = {
  'the HTTP client': ({ url }) => createCatalogueClient({ url }),
  'the stand-in': ({ folder }) => standInCatalogue(folder),
};

// A failure holds nothing but its status, and any cause for the log.
const assertFails = async (asking, status) => {
  const { cause, ...answer } = await asking;
  assert.deepEqual(answer, { status });
};

for (const [name, clientOf] of Object.entries(CLIENTS)) {
  describe(name, () => {
    let content, server, client;
    beforeEach(async () => {
      content = await makeCatalogue();
      server = await serveCatalogue(content.folder);
      client = clientOf({ ...content, ...server });
    });
    afterEach(() => {
      server.close();
      content.remove();
    });

    const listedIds = async () =>
      (await client.getManifest()).entries.map(({ id }) => id);
    const assertDownloadIs = (status, id = 'tambora') =>
      assertFails(client.downloadSong(id), status);

    test('lists what was published, in order', async () => {
      assert.deepEqual(await client.getManifest(), {
        status: 'ok',
        entries: content.entries(),
      });
      assert.deepEqual(await listedIds(), ['tambora', 'mare', 'solar']);
    });

    test('gives a song byte for byte, with its entry and its progress', async () => {
      const shares = [];
      const answer = await client.downloadSong('tambora', {
        onProgress: (share) => shares.push(share),
      });
      assert.deepEqual(answer, {
        status: 'ok',
        entry: content.entries()[0],
        bytes: new Uint8Array(readFileSync(content.tamboraPath)),
      });
      assert.ok(shares.length > 0);
      assert.ok(shares.every((share) => share > 0 && share <= 1));
    });

    test('pairs new audio with its new map, whatever was listed before', async () => {
      await client.getManifest();
      const entry = await content.publish({ bpm: 140 }, { id: 'tambora' });
      assert.deepEqual((await client.downloadSong('tambora')).entry, entry);
    });

    test('keeps the other songs when one entry is bad', async () => {
      content.rewrite(([first, ...rest]) => [{ ...first, bpm: 0 }, ...rest]);
      assert.deepEqual(await listedIds(), ['mare', 'solar']);
    });

    test('tells an empty catalogue from one that cannot be read', async () => {
      content.rewrite(() => []);
      assert.deepEqual(await listedIds(), []);
      content.rewrite(() => [1, 2]);
      await assertFails(client.getManifest(), 'invalid');
      writeFileSync(content.manifestPath, '');
      await assertFails(client.getManifest(), 'invalid');
      rmSync(content.manifestPath);
      await assertFails(client.getManifest(), 'refused');
    });

    test('has no audio for an unknown id, or for a link', async () => {
      await assertDownloadIs('missing', '../manifest.json');
      await assertDownloadIs('missing', 'solar');
    });

    test('never gives a file that is long, short or gone', async () => {
      appendFileSync(content.tamboraPath, 'x');
      await assertDownloadIs('invalid');
      truncateSync(content.tamboraPath, 1000);
      await assertDownloadIs('cutOff');
      rmSync(content.tamboraPath);
      await assertDownloadIs('refused');
    });

    test('stops when it is cancelled', async () => {
      const request = new AbortController();
      const { signal } = request;
      const answer = client.downloadSong('tambora', { signal });
      request.abort();
      await assertFails(answer, 'cancelled');
      await assertFails(client.getManifest({ signal }), 'cancelled');
    });
  });
}
