import { wordAt } from './chunks.js';

const MPEG_1_KBITS = [
  0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320,
];
const MPEG_2_KBITS = [
  0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160,
];

// By a header's two version bits.
const VERSIONS = {
  3: { samples: 1152, kbits: MPEG_1_KBITS, ratesHz: [44100, 48000, 32000] },
  2: { samples: 576, kbits: MPEG_2_KBITS, ratesHz: [22050, 24000, 16000] },
  0: { samples: 576, kbits: MPEG_2_KBITS, ratesHz: [11025, 12000, 8000] },
};

// Junk can look like a frame or two, but not like this many in a row.
const SURE_RUN = 4;

const frameAt = (bytes, at) => {
  const isLayer3 = bytes[at] === 0xff && (bytes[at + 1] & 0xe6) === 0xe2;
  const version = isLayer3 && VERSIONS[(bytes[at + 1] >> 3) & 3];
  if (!version) return null;
  const kbits = version.kbits[bytes[at + 2] >> 4];
  const rateHz = version.ratesHz[(bytes[at + 2] >> 2) & 3];
  if (!kbits || !rateHz) return null;
  const padding = (bytes[at + 2] >> 1) & 1;
  return {
    start: at,
    rateHz,
    end: at + Math.floor((version.samples * kbits * 125) / rateHz) + padding,
    ms: (version.samples * 1000) / rateHz,
  };
};

const startsRun = (bytes, at, length = SURE_RUN) => {
  const frame = frameAt(bytes, at);
  return frame && (length === 1 || startsRun(bytes, frame.end, length - 1));
};

const nextRun = (bytes, from) => {
  let at = bytes.indexOf(0xff, from);
  while (at >= 0 && !startsRun(bytes, at)) at = bytes.indexOf(0xff, at + 1);
  return at;
};

export const id3LengthOf = (bytes) =>
  wordAt(bytes, 0).startsWith('ID3')
    ? 10 + bytes.subarray(6, 10).reduce((size, byte) => size * 128 + byte, 0)
    : 0;

/**
 * An mp3's frames, each `{ start, end, ms, rateHz }`, without its tag or any
 * junk. Its header is no guide once the file is cut off, or joined to another.
 */
export const mp3FramesOf = (bytes) => {
  const frames = [];
  for (let at = nextRun(bytes, id3LengthOf(bytes)); at >= 0;) {
    const frame = frameAt(bytes, at);
    if (frame) frames.push(frame);
    at = frame?.end ?? nextRun(bytes, at);
  }
  return frames;
};
