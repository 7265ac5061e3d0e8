import { eightsOf, lettersOfPart, playersOf } from './piece.js';

const SOFT_SHARE = 0.5;

/**
 * A piece's first eight, for drawing: a row for each part of its dance, on or
 * off, whose 16 or 32 slots are 'strong', 'soft' or null.
 */
export const rowsOf = (piece) => {
  const [eight] = eightsOf(piece);
  return Object.entries(playersOf(piece)).map(([part, { letters }]) => {
    const gains = lettersOfPart(piece, eight, part).map(
      (letter) => letters[letter]?.[1] ?? 0,
    );
    const softGain = Math.max(...gains) * SOFT_SHARE;
    const strengthOf = (gain) => (gain > softGain ? 'strong' : 'soft');
    return {
      part,
      isOn: eight.parts.includes(part),
      slots: gains.map((gain) => (gain ? strengthOf(gain) : null)),
    };
  });
};
