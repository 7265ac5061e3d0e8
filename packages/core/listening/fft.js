import { range } from '../numbers/index.js';

const BITS = 10;
export const FFT_SIZE = 2 ** BITS;

const turnOf = (index) => (2 * Math.PI * index) / FFT_SIZE;
const COSINES = Float64Array.from(range(FFT_SIZE), (index) =>
  Math.cos(turnOf(index)),
);
const SINES = Float64Array.from(range(FFT_SIZE), (index) =>
  Math.sin(turnOf(index)),
);
const reversed = (index) =>
  range(BITS).reduce((bits, bit) => (bits << 1) | ((index >> bit) & 1), 0);
const SWAPS = range(FFT_SIZE).flatMap((index) =>
  index < reversed(index) ? [index, reversed(index)] : [],
);

const reorder = (xs, ys) => {
  for (let at = 0; at < SWAPS.length; at += 2) {
    const one = SWAPS[at];
    const other = SWAPS[at + 1];
    const x = xs[one];
    const y = ys[one];
    xs[one] = xs[other];
    ys[one] = ys[other];
    xs[other] = x;
    ys[other] = y;
  }
};

// Makes one transform of every four neighbours of length `span`, at one offset.
const combineFours = (xs, ys, span, offset) => {
  const stride = 4 * span;
  const turn = (offset * FFT_SIZE) / stride;
  const bCos = COSINES[2 * turn];
  const bSin = SINES[2 * turn];
  const cCos = COSINES[turn];
  const cSin = SINES[turn];
  const dCos = COSINES[3 * turn];
  const dSin = SINES[3 * turn];
  for (let a = offset; a < FFT_SIZE; a += stride) {
    const b = a + span;
    const c = b + span;
    const d = c + span;
    let x = xs[b];
    let y = ys[b];
    const bx = x * bCos + y * bSin;
    const by = y * bCos - x * bSin;
    x = xs[c];
    y = ys[c];
    const cx = x * cCos + y * cSin;
    const cy = y * cCos - x * cSin;
    x = xs[d];
    y = ys[d];
    const dx = x * dCos + y * dSin;
    const dy = y * dCos - x * dSin;
    x = xs[a];
    y = ys[a];
    let near = x + bx;
    let far = cx + dx;
    xs[a] = near + far;
    xs[c] = near - far;
    near = y + by;
    far = cy + dy;
    ys[a] = near + far;
    ys[c] = near - far;
    near = x - bx;
    far = cy - dy;
    xs[b] = near + far;
    xs[d] = near - far;
    near = y - by;
    far = dx - cx;
    ys[b] = near + far;
    ys[d] = near - far;
  }
};

/** The Fourier transform of FFT_SIZE complex values, in place, by radix 4. */
export const fft = (real, imaginary) => {
  reorder(real, imaginary);
  for (let span = 1; span < FFT_SIZE; span *= 4) {
    for (let offset = 0; offset < span; offset++) {
      combineFours(real, imaginary, span, offset);
    }
  }
};
