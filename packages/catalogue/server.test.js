import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { basename, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { makeCatalogue } from '../../test/support/catalogue.js';

const content = await makeCatalogue();
const neighbour = await makeCatalogue();
const server = spawn(process.execPath, ['serve.js'], {
  cwd: import.meta.dirname,
  env: { PORT: '0', CATALOGUE_FOLDER: content.folder },
});
const [port] = String(await once(server.stdout, 'data')).match(/\d+/);
const audioPath = `/${content.entries()[0].download.url}`;
const audio = readFileSync(content.tamboraPath);

after(() => {
  server.kill();
  content.remove();
  neighbour.remove();
});

// Not fetch, which would tidy a path before sending it.
const ask = async (path, options) => {
  const asking = request({ host: '127.0.0.1', port, path, ...options }).end();
  const [response] = await once(asking, 'response');
  const { statusCode: status, headers } = response;
  return { status, headers, body: await buffer(response) };
};

test('the manifest travels compressed, and audio as it is', async () => {
  const headers = { 'Accept-Encoding': 'gzip' };
  const manifest = await ask('/manifest.json', { headers });
  const text = gunzipSync(manifest.body);
  assert.deepEqual(JSON.parse(text).songs, content.entries());
  assert.ok(manifest.body.length < text.length / 2);
  assert.deepEqual((await ask(audioPath, { headers })).body, audio);
});

test('the manifest is sent again only when it has changed', async () => {
  const first = await ask('/manifest.json');
  assert.deepEqual(JSON.parse(first.body).songs, content.entries());
  assert.equal(first.headers['cache-control'], 'no-cache');
  assert.equal(first.headers['access-control-allow-origin'], '*');

  const headers = { 'If-None-Match': first.headers.etag };
  assert.equal((await ask('/manifest.json', { headers })).status, 304);
  await content.publish({ title: 'Nueva' });
  assert.equal((await ask('/manifest.json', { headers })).status, 200);
});

test('audio comes whole or by range, and may be kept for good', async () => {
  const whole = await ask(audioPath);
  assert.deepEqual(whole.body, audio);
  assert.equal(whole.headers['cache-control'], 'no-store');
  assert.match(whole.headers['cdn-cache-control'], /immutable/);
  const headers = { 'If-None-Match': whole.headers.etag };
  assert.equal((await ask(audioPath, { headers })).status, 304);

  const part = await ask(audioPath, { headers: { Range: 'bytes=8-11' } });
  assert.deepEqual([part.status, String(part.body)], [206, 'WAVE']);
  const beyond = { Range: `bytes=${audio.length}-` };
  assert.equal((await ask(audioPath, { headers: beyond })).status, 416);
});

test('nothing can be written', async () => {
  for (const method of ['POST', 'PUT', 'PATCH', 'DELETE']) {
    assert.equal((await ask(audioPath, { method })).status, 405);
  }
  assert.deepEqual(readFileSync(content.tamboraPath), audio);
});

test('nothing else is served, inside the folder or out of it', async () => {
  writeFileSync(join(content.folder, 'notes.txt'), 'private');
  writeFileSync(join(content.folder, 'audio/.draft.wav'), 'private');
  symlinkSync(neighbour.tamboraPath, join(content.folder, 'audio/link.wav'));
  const beside = basename(neighbour.folder);
  for (const path of [
    '/',
    '/audio/',
    '/notes.txt',
    '/audio/.draft.wav',
    '/audio/link.wav',
    '/audio/unknown.wav',
    `/audio/${'a'.repeat(1000)}.wav`,
    `/../${beside}/manifest.json`,
    `/audio/../../${beside}${audioPath}`,
    `/audio/${encodeURIComponent(`../../${beside}${audioPath}`)}`,
    '/audio/%00.wav',
    '/%E0%A4%A',
  ]) {
    const { status, body } = await ask(path);
    assert.deepEqual([status, String(body)], [404, 'Not Found'], path);
  }
});
