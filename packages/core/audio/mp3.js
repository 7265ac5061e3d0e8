import { viewOf, wordAt } from './chunks.js';
import { mp3FramesOf } from './mp3Frames.js';

// What every mp3 decoder's filters add to the encoder's own delay.
const DECODER_DELAY_SAMPLES = 529;
// A frame draws on those before it, so decoding starts this far ahead.
const RUN_UP_MS = 1000;

const VBRI_AT = 36;
// The sizes of a Xing header's fields, each of which has a flag.
const XING_FIELD_BYTES = [4, 4, 100, 4];
const DELAY_AFTER_ENCODER_BYTES = 21;

const isMono = (frame) => frame[3] >> 6 === 3;

const xingPlaceIn = (frame) => {
  const isMpeg1 = frame[1] & 0x08;
  const [mono, stereo] = isMpeg1 ? [21, 36] : [13, 21];
  return isMono(frame) ? mono : stereo;
};

/** The samples of delay that a header frame declares, or null if it holds audio. */
const delayDeclaredIn = (frame) => {
  if (wordAt(frame, VBRI_AT) === 'VBRI') return 0;
  const at = xingPlaceIn(frame);
  if (!['Xing', 'Info'].includes(wordAt(frame, at))) return null;
  const encoderAt = XING_FIELD_BYTES.reduce(
    (end, size, flag) => end + ((frame[at + 7] >> flag) & 1) * size,
    at + 8,
  );
  const delayAt = encoderAt + DELAY_AFTER_ENCODER_BYTES;
  const isKnown = ['LAME', 'Lavf', 'Lavc'].includes(wordAt(frame, encoderAt));
  if (!isKnown || delayAt + 2 > frame.length) return 0;
  return (viewOf(frame).getUint16(delayAt) >> 4) + DECODER_DELAY_SAMPLES;
};

const joined = (bytes, frames) => {
  const size = frames.reduce((total, { start, end }) => total + end - start, 0);
  const piece = new Uint8Array(size);
  let at = 0;
  for (const { start, end } of frames) {
    piece.set(bytes.subarray(start, end), at);
    at += end - start;
  }
  return piece;
};

/**
 * An mp3 that can be decoded a piece at a time, or null if it has no frames.
 * Its times leave out `leadMs`, the header frame and the delay that it declares,
 * as browsers and FFmpeg do.
 */
export const readMp3 = (bytes) => {
  const all = mp3FramesOf(bytes).filter(({ end }) => end <= bytes.length);
  if (!all.length) return null;
  const [{ start, end, ms: frameMs, rateHz }] = all;
  const delay = delayDeclaredIn(bytes.subarray(start, end));
  const frames = delay === null ? all : all.slice(1);
  const delayMs = ((delay ?? 0) * 1000) / rateHz;
  let durationMs = -delayMs;
  const endsMs = frames.map(({ ms }) => (durationMs += ms));

  return {
    sampleRate: rateHz,
    channelCount: isMono(bytes.subarray(frames[0].start)) ? 1 : 2,
    durationMs,
    leadMs: delay === null ? 0 : frameMs + delayMs,
    /**
     * A small mp3 that covers a span, and the time at which it ends. Decoders
     * drop some of its first frames, so its sound must be placed by its end.
     */
    pieceFor: (fromMs, toMs) => {
      const frameAt = (ms) => endsMs.findIndex((endMs) => endMs >= ms);
      const first = frameAt(Math.min(fromMs, durationMs) - RUN_UP_MS);
      const last = frameAt(Math.min(Math.max(toMs, RUN_UP_MS), durationMs));
      return {
        bytes: joined(bytes, frames.slice(first, last + 1)),
        endMs: endsMs[last],
      };
    },
  };
};
