// What the tag reader and the players take on trust, checked against the bytes.

import {
  findWavChunk,
  id3LengthOf,
  mp3FramesOf,
  viewOf,
  wavChunkEnd,
  wordAt,
} from '../audio/index.js';
import { sum } from '../numbers/index.js';

export const mp3DurationMs = (bytes) =>
  sum(mp3FramesOf(bytes).map(({ ms }) => ms));

/** An mp3's tag and sound, without what lies between. Null if it is no mp3. */
export const withoutLeadingJunk = (bytes) => {
  const tagLength = id3LengthOf(bytes);
  const start = mp3FramesOf(bytes)[0]?.start ?? 0;
  if (start <= tagLength) return null;
  const clean = new Uint8Array(bytes.subarray(start - tagLength));
  clean.set(bytes.subarray(0, tagLength));
  return clean;
};

/** A wav's form for very long recordings, which the tag reader does not know. */
export const isRf64 = (bytes) => /^(RF|BW)64$/.test(wordAt(bytes, 0));

const isChunkOrTag = (bytes, at) =>
  /^(ID3|TAG|APET)/.test(wordAt(bytes, at)) ||
  (/^[\w ]{4}$/.test(wordAt(bytes, at)) &&
    wavChunkEnd(bytes, at) <= bytes.length);

/** A wav with its true length, which a recorder that was stopped never wrote. */
export const withTrueWavLength = (bytes) => {
  if (wordAt(bytes, 0) !== 'RIFF' || wordAt(bytes, 8) !== 'WAVE') return bytes;
  const at = findWavChunk(bytes, 'data');
  if (at === null) return bytes;

  const end = wavChunkEnd(bytes, at);
  const isTrue =
    end + 9 > bytes.length
      ? end <= bytes.length
      : isChunkOrTag(bytes, end) || isChunkOrTag(bytes, end + 1);
  if (isTrue) return bytes;
  const mended = new Uint8Array(bytes);
  viewOf(mended).setUint32(4, bytes.length - 8, true);
  viewOf(mended).setUint32(at + 4, bytes.length - at - 8, true);
  return mended;
};

// A wav and a list inside it both hold their chunks after 12 bytes.
const chunksNamed = (bytes, word) => {
  const chunks = [];
  for (let rest = bytes, at; (at = findWavChunk(rest, word)) !== null;) {
    const end = wavChunkEnd(rest, at);
    chunks.push(rest.subarray(at, end));
    rest = rest.subarray(end + (end % 2) - 12);
  }
  return chunks;
};

/** One of a wav's own tags, such as INAM, read as UTF-8. */
export const wavTagOf = (bytes, id) => {
  const [tag] = chunksNamed(bytes, 'LIST').flatMap((list) =>
    chunksNamed(list, id),
  );
  return tag && new TextDecoder().decode(tag.subarray(8)).split('\0')[0];
};
