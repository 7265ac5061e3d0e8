export const DECODE_RATE_HZ = 44_100;
export const MONO_RATE_HZ = DECODE_RATE_HZ / 4;

// Decoding a whole file takes 42 MB a minute at the full rate, because the
// decoder holds its samples twice. These two limits keep a phone within 254 MB.
const FULL_RATE_MINUTES = 6;
export const LONGEST_DECODE_MINUTES = 12;

export const isTooLongToDecode = ({ durationMs }) =>
  durationMs > LONGEST_DECODE_MINUTES * 60_000;

/**
 * The rate at which to decode a song all at once. One that is always heard from
 * its decoded copy keeps the full rate, however long it is.
 */
export const wholeDecodeRateOf = ({ durationMs }, { playsFromCopy }) =>
  durationMs > FULL_RATE_MINUTES * 60_000 && !playsFromCopy
    ? DECODE_RATE_HZ / 2
    : DECODE_RATE_HZ;
