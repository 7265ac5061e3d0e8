import { measureLoudness, risesBetween, STEP_MS } from './loudness.js';
import { isAudible, passagesOf } from './passages.js';

/*
 * A signature is { startMs, endMs, rises }. Each letter of `rises` is one step
 * of that span, and its six bits say which octaves rose. It holds no pitch,
 * level or phase, so no music can be made from it.
 */

const LETTERS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';

/** The signature of mono samples, or null if they are too short or silent. */
export function* makeSignature(mono) {
  const loudness = yield* measureLoudness(mono);
  const span = { startMs: 0, endMs: Math.round(loudness.steps * STEP_MS) };
  const rises = risesBetween(loudness, span, loudness.steps);
  if (!passagesOf(rises).some(isAudible)) return null;
  return {
    ...span,
    rises: Array.from(rises, (bits) => LETTERS[bits]).join(''),
  };
}

export const risesOf = (signature) =>
  Uint8Array.from(signature.rises, (letter) => LETTERS.indexOf(letter));
