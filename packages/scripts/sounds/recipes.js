/*
 * How each sound is made from the font. A drum is [General MIDI drum note,
 * length in ms, sox effects]. The font has no güira, tambora, timbal shell,
 * bell neck or muffled conga, so those are imitated with other instruments.
 */

export const RECIPES = {
  clave: { drums: { strike: [75, 90] } },
  conga: {
    drums: {
      heel: [63, 70, 'speed 0.7 lowpass 600'],
      toe: [62, 45, 'lowpass 1800'],
      slap: [62, 130, 'treble 5 2000'],
      open: [63, 300],
      low: [64, 340, 'speed -300c'],
    },
  },
  bongo: {
    drums: {
      high: [60, 130],
      ghost: [60, 50, 'speed -200c lowpass 2500'],
      low: [61, 230, 'speed -700c'],
      bellMouth: [56, 230, 'speed -300c'],
      bellNeck: [56, 70, 'speed -300c highpass 1200'],
    },
  },
  timbales: {
    drums: {
      shell: [31, 60, 'highpass 1000'],
      bell: [56, 160, 'speed 300c'],
      bellTip: [56, 80, 'speed 300c highpass 900'],
      high: [65, 450],
      low: [66, 450],
    },
  },
  cata: { drums: { strike: [77, 70, 'highpass 500'] } },
  guira: {
    drums: {
      short: [69, 70, 'trim 0.015 speed 0.7 fade t 0.001'],
      long: [46, 150, 'highpass 4500'],
    },
  },
  tambora: {
    drums: {
      open: [64, 200, 'speed -700c overdrive 12'],
      slap: [62, 120, 'speed -300c'],
      rim: [76, 60],
    },
  },
  kit: {
    drums: {
      kick: [36, 200, 'overdrive 12'],
      rim: [37, 120],
      hat: [42, 100],
    },
  },
  // A phone plays little under 300 Hz, so the bass is heard by its overtones.
  bass: {
    program: 32,
    lengthMs: 1300,
    effects:
      'overdrive 24 gain -14 bass -4 110 equalizer 650 1.6o 9 lowpass 2000',
  },
  piano: { program: 0, lengthMs: 900, doubledAt: 12 },
  segunda: { program: 24, lengthMs: 260, effects: 'treble 5' },
  requinto: { program: 25, lengthMs: 480, effects: 'highpass 250' },
  sax: { program: 65, lengthMs: 300 },
  trumpet: { program: 56, velocity: 112, lengthMs: 480 },
  keys: { program: 4, lengthMs: 1400 },
};
