import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fragmentedDurationMs, hasMovingPicture } from './mp4.js';

const bytesOf = (part) =>
  typeof part === 'number'
    ? Buffer.from(new Uint32Array([part]).buffer).reverse()
    : Buffer.from(part);

const box = (type, ...parts) => {
  const content = Buffer.concat(parts.map(bytesOf));
  return Buffer.concat([content.length + 8, type, content].map(bytesOf));
};

// Each sample lasts 20 ticks of a millisecond.
const track = (id, kind, samples) =>
  box(
    'trak',
    box('tkhd', 0, 0, 0, id),
    box(
      'mdia',
      box('mdhd', 0, 0, 0, 1000),
      box('hdlr', 0, 0, kind),
      box(
        'minf',
        box('stbl', box('stts', 0, 1, samples, 20), box('stsz', 0, 9, samples)),
      ),
    ),
  );

const fragment = (header, run) =>
  box('moof', box('traf', box('tfhd', ...header), box('trun', ...run)));

test('sound in fragments is as long as all of them, wherever their lengths are given', () => {
  const index = box(
    'moov',
    track(1, 'soun', 250),
    box('mvex', box('trex', 0, 1, 1, 10)),
  );
  const file = Buffer.concat([
    index,
    fragment([0, 1], [0, 100]),
    fragment([0x9, 1, 0, 0, 30], [0, 100]),
    fragment([0, 1], [0x301, 2, 0, 40, 9, 50, 9]),
    fragment([0, 2], [0, 7]),
  ]);
  assert.equal(fragmentedDurationMs(file), 5000 + 1000 + 3000 + 90);
  assert.equal(fragmentedDurationMs(index), null);
});

test('one frame is a cover, and more are a video', () => {
  const index = (frames) =>
    box('moov', track(1, 'soun', 250), track(2, 'vide', frames));
  const fragmented = Buffer.concat([index(0), fragment([0, 2], [0, 25])]);
  assert.deepEqual([index(1), index(25), fragmented].map(hasMovingPicture), [
    false,
    true,
    true,
  ]);
});
