import fc from 'fast-check';
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { encodeWav } from '../audio/index.js';
import { Problem } from '../problems/index.js';
import { inspectAudio, unplayable } from './audioFile.js';

const join = (...parts) =>
  new Uint8Array(
    Buffer.concat(parts.map((part) => Buffer.from(part, 'latin1'))),
  );
const inspect = (...parts) =>
  inspectAudio({ name: 'song.mp3', bytes: join(...parts) });

// Frames of 24 ms, at 128 or at 32 kbit/s.
const loud = (frames) => '\xff\xfb\x94'.padEnd(384, '\0').repeat(frames);
const quiet = (frames) => '\xff\xfb\x14'.padEnd(96, '\0').repeat(frames);
const CLAIMS_100_FRAMES =
  `${loud(1).slice(0, 36)}Xing\0\0\0\x03\0\0\0\x64\0\0\x96\0`.padEnd(384, '\0');
const TAG = 'ID3\x03\0\0\0\0\0\x0eTIT2\0\0\0\x04\0\0\0Son';
const M4A = '\0\0\0\x10ftypM4A \0\0\0\0\0\0\x10\0mdat'.padEnd(16 + 4096, '\0');
const WAV = encodeWav({
  channels: [new Float32Array(16_000).fill(0.01)],
  sampleRate: 8000,
});

test('an mp3 loses the padding or junk before its first frame, and keeps its tag', async () => {
  for (const junk of [
    '\0'.repeat(5000),
    'PHP Warning: \xff\xfb\x94'.repeat(9),
  ]) {
    assert.deepEqual((await inspect(junk, loud(50))).bytes, join(loud(50)));
    const { bytes, title } = await inspect(TAG, junk, loud(50));
    assert.deepEqual([bytes, title], [join(TAG, loud(50)), 'Son']);
  }
});

test('an mp3 is as long as its frames, whatever its start suggests', async () => {
  for (const [parts, frames] of [
    [[CLAIMS_100_FRAMES, loud(49)], 50],
    [[CLAIMS_100_FRAMES, loud(100), TAG, loud(399)], 500],
    [[quiet(10), loud(90)], 100],
  ]) {
    assert.equal((await inspect(...parts)).durationMs, frames * 24);
  }
});

test('a wav is given its true length, and a tag after its sound is no part of it', async () => {
  for (const length of [0, 1000, 0xffffffff]) {
    const wrong = Buffer.from(WAV);
    wrong.writeUInt32LE(length, 40);
    const { bytes, durationMs } = await inspect(wrong);
    assert.deepEqual([bytes, durationMs], [WAV, 2000]);
  }
  for (const tail of [TAG, 'LIST\x04\0\0\0INFO']) {
    assert.equal((await inspect(WAV, tail)).durationMs, 2000);
  }
});

test('an RF64 recording is refused by that name', () =>
  assert.rejects(inspect('RF64', WAV.subarray(4)), {
    code: 'songs.problems.file.unsupported',
    details: { name: 'song.mp3', format: 'RF64' },
  }));

test('an m4a that was cut off is refused as incomplete', () =>
  assert.rejects(inspect(M4A.slice(0, -1)), {
    code: 'songs.problems.file.cutOff',
  }));

test('any damage to the start of a file leaves it usable, or is explained', () => {
  const file = fc.constantFrom(TAG + CLAIMS_100_FRAMES + loud(9), M4A, WAV);
  const damage = fc.array(fc.tuple(fc.nat(80), fc.nat(255)));
  const check = async (whole, changes, length) => {
    const bytes = join(whole);
    changes.forEach(([at, byte]) => (bytes[at] = byte));
    const answer = await inspect(bytes.slice(0, length)).catch(
      (error) => error,
    );
    return answer instanceof Problem || answer.durationMs > 0;
  };
  return fc.assert(fc.asyncProperty(file, damage, fc.nat(9000), check), {
    seed: 8,
    numRuns: 1000,
  });
});

const littleEndian = (number) => Buffer.from(new Uint32Array([number]).buffer);
const chunk = (word, ...parts) => {
  const content = join(...parts);
  return join(
    word,
    littleEndian(content.length),
    content,
    '\0'.repeat(content.length % 2),
  );
};

test('a wav’s own tags keep their accents, and unreadable ones give way to its name', async () => {
  const tagged = (encoding) =>
    inspect(
      WAV.subarray(0, 4),
      littleEndian(WAV.length + 200),
      WAV.subarray(8, 36),
      chunk('LIST', 'adtl'),
      chunk(
        'LIST',
        'INFO',
        chunk('IART', Buffer.from('Peña\0', encoding)),
        chunk('INAM', Buffer.from('Canción\0', encoding)),
      ),
      WAV.subarray(36),
    );
  const { title, artist } = await tagged('utf8');
  assert.deepEqual([title, artist], ['Canción', 'Peña']);
  assert.equal((await tagged('latin1')).title, 'song');
});

test('formats are refused in everyday words', async () => {
  const adtsFrame = '\xff\xf1\x50\x40\x10\x1f\xfc'.padEnd(128, '\0');
  await assert.rejects(inspect(adtsFrame.repeat(50)), {
    code: 'songs.problems.file.bareAac',
  });
  const webm = '\x1a\x45\xdf\xa3\x87\x42\x82\x84webm\x18\x53\x80\x67\x80';
  await assert.rejects(inspect(webm), {
    details: { name: 'song.mp3', format: 'WebM' },
  });
  assert.equal(
    unplayable({ extension: 'wav', codec: 'non-PCM (17)' }).code,
    'songs.problems.file.compressedWav',
  );
});
