// What the tag reader and the players take on trust, checked against the bytes.

import { findWavChunk, viewOf, wavChunkEnd, wordAt } from '../audio/index.js';
import { measureMp3 } from './mp3Frames.js';

const id3LengthOf = (bytes) =>
  wordAt(bytes, 0).startsWith('ID3')
    ? 10 + bytes.subarray(6, 10).reduce((size, byte) => size * 128 + byte, 0)
    : 0;

export const mp3DurationMs = (bytes) =>
  measureMp3(bytes, id3LengthOf(bytes)).durationMs;

/** An mp3's tag and sound, without what lies between. Null if it is no mp3. */
export const withoutLeadingJunk = (bytes) => {
  const tagLength = id3LengthOf(bytes);
  const { start } = measureMp3(bytes, tagLength);
  if (start <= tagLength) return null;
  const clean = new Uint8Array(bytes.subarray(start - tagLength));
  clean.set(bytes.subarray(0, tagLength));
  return clean;
};

/** A wav's form for very long recordings, which the tag reader does not know. */
export const isRf64 = (bytes) => /^(RF|BW)64$/.test(wordAt(bytes, 0));

export const isMp4 = (bytes) => wordAt(bytes, 4) === 'ftyp';

/** Whether an MPEG-4 file ends inside its sound or its index. */
export const isMp4CutOff = (bytes) => {
  const view = viewOf(bytes);
  for (let at = 0, size = 8; size >= 8 && at + 16 <= bytes.length; at += size) {
    size = view.getUint32(at);
    if (size === 1) size = view.getUint32(at + 12);
    if (at + size > bytes.length)
      return /mdat|moov/.test(wordAt(bytes, at + 4));
  }
  return false;
};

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
