// Reads and writes the browser's stored files from outside the app.

import { gzipSync } from 'node:zlib';

export const STORES = [
  'catalogue',
  'downloads',
  'entitlements',
  'labPresets',
  'lessonResults',
  'practice',
  'profile',
  'sessions',
  'songs',
  'trainer',
];

export const savedCopy = (state, { sequence = 1, version = 1 } = {}) =>
  JSON.stringify({ sequence, version, state });

const ask = (page, request) =>
  page.evaluate(async ({ method, path, zipped }) => {
    const settled = (asking) =>
      new Promise((resolve, reject) => {
        asking.onsuccess = asking.oncomplete = () => resolve(asking.result);
        asking.onerror = () => reject(asking.error);
      });
    const values = path ? [path] : [];
    if (method === 'put') {
      const { body } = await fetch(`data:;base64,${zipped}`);
      const content = body.pipeThrough(new DecompressionStream('gzip'));
      const blob = await new Response(content).blob();
      values.unshift({ blob, writtenAt: Date.now() });
    }
    const opening = indexedDB.open('unocho');
    opening.onupgradeneeded = () =>
      opening.result.createObjectStore('documents');
    const database = await settled(opening);
    const transaction = database.transaction('documents', 'readwrite');
    const asked = transaction.objectStore('documents')[method](...values);
    await settled(transaction);
    database.close();
    return asked.result?.blob?.text() ?? asked.result;
  }, request);

export const storeFiles = async (page, files) => {
  for (const [path, content] of Object.entries(files)) {
    await ask(page, {
      method: 'put',
      path,
      // Bytes are slow to reach a page, and a wav of clicks is mostly silence.
      zipped: gzipSync(content, { level: 1 }).toString('base64'),
    });
  }
};

export const storedPaths = (page) => ask(page, { method: 'getAllKeys' });

export const storedText = (page, path) => ask(page, { method: 'get', path });

/** The newest saved state of a store. */
export const storedState = async (page, name) => {
  const texts = await Promise.all(
    ['a', 'b'].map((copy) => storedText(page, `${name}.${copy}.json`)),
  );
  const copies = texts.filter(Boolean).map((each) => JSON.parse(each));
  return copies.sort((a, b) => b.sequence - a.sequence)[0]?.state;
};

export const storedSongs = async (page) =>
  (await storedState(page, 'songs'))?.songs ?? [];

/** Makes writes to matching paths fail as on a full disk; null frees it. */
export const fillDisk = (page, paths) =>
  page.evaluate((pattern) => {
    const { prototype } = IDBObjectStore;
    prototype.realPut ??= prototype.put;
    prototype.put = function put(value, path) {
      if (pattern?.test(path))
        throw new DOMException('The disk is full', 'QuotaExceededError');
      return this.realPut(value, path);
    };
  }, paths);
