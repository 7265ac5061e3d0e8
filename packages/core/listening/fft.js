import { range } from '../numbers/index.js';

const BITS = 10;
export const FFT_SIZE = 2 ** BITS;

const turnOf = (index) => (2 * Math.PI * index) / FFT_SIZE;
const COSINES = Float64Array.from(range(FFT_SIZE / 2), (index) =>
  Math.cos(turnOf(index)),
);
const SINES = Float64Array.from(range(FFT_SIZE / 2), (index) =>
  Math.sin(turnOf(index)),
);
const BIT_REVERSED = Uint16Array.from(range(FFT_SIZE), (index) =>
  range(BITS).reduce((bits, bit) => (bits << 1) | ((index >> bit) & 1), 0),
);

const reorder = (values) => {
  for (let index = 0; index < FFT_SIZE; index++) {
    const other = BIT_REVERSED[index];
    if (other <= index) continue;
    const value = values[index];
    values[index] = values[other];
    values[other] = value;
  }
};

/** The Fourier transform of FFT_SIZE complex values, in place. */
export const fft = (real, imaginary) => {
  reorder(real);
  reorder(imaginary);
  for (let half = 1; half < FFT_SIZE; half *= 2) {
    const stride = 2 * half;
    for (let offset = 0; offset < half; offset++) {
      const cosine = COSINES[(offset * FFT_SIZE) / stride];
      const sine = SINES[(offset * FFT_SIZE) / stride];
      for (let even = offset; even < FFT_SIZE; even += stride) {
        const odd = even + half;
        const oddReal = real[odd];
        const oddImaginary = imaginary[odd];
        const turnedReal = oddReal * cosine + oddImaginary * sine;
        const turnedImaginary = oddImaginary * cosine - oddReal * sine;
        const evenReal = real[even];
        const evenImaginary = imaginary[even];
        real[even] = evenReal + turnedReal;
        imaginary[even] = evenImaginary + turnedImaginary;
        real[odd] = evenReal - turnedReal;
        imaginary[odd] = evenImaginary - turnedImaginary;
      }
    }
  }
};
