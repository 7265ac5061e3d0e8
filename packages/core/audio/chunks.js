// Audio files are runs of chunks, each with a four-letter word and a size.

export const viewOf = ({ buffer, byteOffset, byteLength }) =>
  new DataView(buffer, byteOffset, byteLength);

export const wordAt = (bytes, at) =>
  String.fromCharCode(...bytes.subarray(at, at + 4));

/** Where the wav chunk that starts at `at` says that it ends. */
export const wavChunkEnd = (wav, at) =>
  at + 8 + viewOf(wav).getUint32(at + 4, true);

/** Where a wav's chunk of that name starts, or null if it has none. */
export const findWavChunk = (wav, word) => {
  for (let at = 12; at + 8 <= wav.length; at += at % 2) {
    if (wordAt(wav, at) === word) return at;
    at = wavChunkEnd(wav, at);
  }
  return null;
};
