// Files with an mp3's frames and headers, whose sound is a number: the place in
// the frame of a click, if it has one.

const FRAME_SAMPLES = 1152;
// 128 kbit/s in stereo, by sample rate.
const FORMATS = {
  44_100: { bytes: 417, header: [0xff, 0xfb, 0x90, 0] },
  48_000: { bytes: 384, header: [0xff, 0xfb, 0x94, 0] },
};
const DRAWS_ON_LAST_AT = 4;
const CLICK_AT = 8;
const XING_AT = 36;
const ENCODER_AT = XING_AT + 120;
const LAME_DELAY = 576;
const DECODER_DELAY = 529;

/**
 * Clicks that a browser plays at `clicksMs`. With a `header` ('Xing', 'Info' or
 * 'VBRI') the first frame is not sound, and with an `encoder` it gives a delay.
 */
export const clickMp3 = (options) => {
  const {
    durationMs,
    clicksMs = [],
    rateHz = 44_100,
    header,
    encoder,
  } = options;
  const format = FORMATS[rateHz];
  const lead =
    (header ? FRAME_SAMPLES : 0) + (encoder ? LAME_DELAY + DECODER_DELAY : 0);
  const sampleAt = (ms) => lead + Math.round((ms * rateHz) / 1000);
  const frames = Math.ceil(sampleAt(durationMs) / FRAME_SAMPLES);
  const bytes = Buffer.alloc(frames * format.bytes);
  for (let frame = 0; frame < frames; frame++) {
    bytes.set(format.header, frame * format.bytes);
    bytes[frame * format.bytes + DRAWS_ON_LAST_AT] = frame > 1;
  }
  for (const sample of clicksMs.map(sampleAt)) {
    const at = Math.floor(sample / FRAME_SAMPLES) * format.bytes + CLICK_AT;
    bytes.writeUInt16BE((sample % FRAME_SAMPLES) + 1, at);
  }
  if (header) bytes.write(`${header}\0\0\0\x0f`, XING_AT);
  if (encoder) {
    bytes.write(encoder, ENCODER_AT);
    bytes.writeUInt16BE(LAME_DELAY << 4, ENCODER_AT + 21);
  }
  return new Uint8Array(bytes);
};

/**
 * Decodes such a file as miniaudio does a real one: a header frame comes out as
 * silence, and a frame that draws on one that is missing is dropped.
 */
export const decodeClickMp3 = (file, sampleRate) => {
  const bytes = Buffer.from(file);
  const [rateHz, format] = Object.entries(FORMATS).find(
    ([, { header }]) => header[2] === bytes[2],
  );
  const sound = bytes.subarray(bytes[DRAWS_ON_LAST_AT] * format.bytes);
  const frames = sound.length / format.bytes;
  const outputAt = (sample) => Math.round((sample * sampleRate) / rateHz);
  const samples = new Float32Array(outputAt(frames * FRAME_SAMPLES));
  for (let frame = 0; frame < frames; frame++) {
    const click = sound.readUInt16BE(frame * format.bytes + CLICK_AT);
    if (click) samples[outputAt(frame * FRAME_SAMPLES + click - 1)] = 1;
  }
  return [samples, samples];
};
