import { spawnSync } from 'node:child_process';
import { encodeWav, mixWav, readWav, SAMPLE_RATE } from '@unocho/core/audio';
import { noteStrokes } from '@unocho/core/band';
import { sox } from '../sounds/shaping.js';

// Where each instrument stands, from -1 (left) to 1. The rest are in the middle.
const PANS = {
  bongo: 0.35,
  cata: 0.35,
  clave: -0.15,
  conga: -0.25,
  cymbal: 0.3,
  guira: -0.4,
  guiro: -0.5,
  keys: -0.25,
  maracas: 0.5,
  piano: -0.3,
  quinto: 0.3,
  requinto: 0.15,
  sax: 0.2,
  segunda: -0.35,
  strings: 0.35,
  timbales: 0.25,
  tres: -0.35,
  trombone: -0.2,
  trumpet: 0.2,
};
const DRY = ['bass', 'kit'];
const ROOM_LEVEL = 0.55;
// Low enough that nothing clips before the song is brought up to loudness.
const TRACKING_GAIN = 0.3;
const LOUDNESS_LUFS = -16;
const PEAK_LIMIT = 0.7;

const monoWav = (samples) =>
  encodeWav({ channels: [samples], sampleRate: SAMPLE_RATE });

const mapValues = (object, change) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, change(value)]),
  );

/** Fresh recordings, as a bank for the mixer. */
export const bankOf = (takes) =>
  mapValues(takes, (instrument) =>
    mapValues(instrument, ({ samples, attackFrames }) => ({
      ...readWav(monoWav(samples)),
      attackFrames,
    })),
  );

const addTo = (bus, samples, gain) => {
  for (let frame = 0; frame < bus.length; frame++) {
    bus[frame] += samples[frame] * gain;
  }
};

/** A stereo wav: each instrument mixed alone, then placed in a small room. */
export const mixSong = (notes, { beatMap, durationMs }, bank) => {
  const frames = (durationMs * SAMPLE_RATE) / 1000;
  const [left, right, toRoom] = [0, 1, 2].map(() => new Float32Array(frames));
  for (const instrument of new Set(notes.map((note) => note.instrument))) {
    const own = notes
      .filter((note) => note.instrument === instrument)
      .map((note) => ({ ...note, gain: note.gain * TRACKING_GAIN }));
    const { samples } = readWav(
      mixWav(noteStrokes(own, beatMap, bank), durationMs),
    );
    const stem = new Float32Array(samples).map((value) => value / 2 ** 15);
    const pan = PANS[instrument] ?? 0;
    addTo(left, stem, Math.sqrt(1 - pan));
    addTo(right, stem, Math.sqrt(1 + pan));
    if (!DRY.includes(instrument)) addTo(toRoom, stem, 1);
  }
  // Two rooms of nearly one size, so that the sides ring differently.
  for (const [side, size] of [
    [left, 58],
    [right, 66],
  ]) {
    addTo(
      side,
      sox(toRoom, `highpass 250 reverb -w 50 60 ${size} 0 12`),
      ROOM_LEVEL,
    );
  }
  return encodeWav({ channels: [left, right], sampleRate: SAMPLE_RATE });
};

// ffmpeg gives its measurements in its log.
const ffmpegLog = (wav, args) => {
  const { status, stderr, error } = spawnSync(
    'ffmpeg',
    ['-y', '-i', '-', ...args],
    { input: wav },
  );
  if (status !== 0) throw error ?? new Error(`ffmpeg failed: ${stderr}`);
  return String(stderr);
};

const loudnessLufsOf = (wav) =>
  Number(
    ffmpegLog(wav, ['-af', 'ebur128', '-f', 'null', '-']).match(
      /Integrated loudness:\s+I:\s+(\S+)/,
    )[1],
  );

/**
 * Brings a mix to the loudness that all songs share, and writes it as AAC. The
 * limiter takes its own delay out, and the m4a's edit list hides the encoder's.
 */
export const writeSong = (wav, file, { title, artist }) => {
  const filters = [
    'aresample=44100:osf=flt',
    `volume=${LOUDNESS_LUFS - loudnessLufsOf(wav)}dB`,
    `alimiter=limit=${PEAK_LIMIT}:attack=2:release=30:level=0:latency=1`,
  ];
  ffmpegLog(wav, [
    // Noise substitution makes a lone drum stroke overshoot full scale.
    ...['-af', filters.join(), '-c:a', 'aac', '-b:a', '88k', '-aac_pns', '0'],
    ...['-metadata', `title=${title}`, '-metadata', `artist=${artist}`],
    ...['-movflags', '+faststart', '-bitexact', file],
  ]);
};
