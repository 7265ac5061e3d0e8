import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { beatMsOf, beatsBetween, steadyBeatMap } from '../beats/index.js';
import { range } from '../numbers/index.js';
import { runInSlices } from '../slices/index.js';
import {
  clickStrokes,
  encodeWav,
  encodeWavInSteps,
  mixOverWav,
  mixWav,
  readInstrument,
  readWav,
  repeatWav,
  SAMPLE_RATE,
  VOICE_PATTERNS,
  voiceStrokes,
} from './index.js';

const FRAMES_A_MS = SAMPLE_RATE / 1000;

const flatSound = (level, lengthMs, attackMs = 0) => ({
  samples: new Int16Array(lengthMs * FRAMES_A_MS).fill(level),
  sampleRate: SAMPLE_RATE,
  attackFrames: attackMs * FRAMES_A_MS,
});

const levelsAt = (wav, times) =>
  times.map((ms) => readWav(wav).samples[Math.round(ms * FRAMES_A_MS)]);

describe('wav', () => {
  const stereo = {
    channels: [Float32Array.of(0, 1, -3), Float32Array.of(0.5, -1, 3)],
    sampleRate: 44_100,
  };

  test('comes back as written, with overshoots held at full scale', () => {
    assert.deepEqual(readWav(encodeWav(stereo)), {
      samples: Int16Array.of(0, 16383, 32767, -32767, -32767, 32767),
      channelCount: 2,
      sampleRate: 44_100,
    });
  });

  test('is read from any place in a buffer', () => {
    const wav = encodeWav(stereo);
    const shifted = Uint8Array.of(0, ...wav).subarray(1);
    assert.deepEqual(readWav(shifted), readWav(wav));
  });

  test('refuses other files, saying why', () => {
    assert.throws(() => readWav(new Uint8Array(100)), /Not a wav/);
    const wav24 = encodeWav(stereo).fill(24, 34, 35);
    assert.throws(() => readWav(wav24), /16-bit/);
  });

  test('encoded in slices, is the same and lets other work run', async (t) => {
    let nowMs = 0;
    t.mock.method(performance, 'now', () => (nowMs += 6));
    const wave = new Float32Array(50_000).map((_, frame) => Math.sin(frame));
    const audio = { channels: [wave, wave], sampleRate: 48_000 };
    const otherWork = t.mock.fn();
    setTimeout(otherWork);
    assert.deepEqual(
      await runInSlices(encodeWavInSteps(audio)),
      encodeWav(audio),
    );
    assert.equal(otherWork.mock.callCount(), 1);
  });

  test('is cut into the sounds of an instrument', async () => {
    const wav = encodeWav({ ...stereo, channels: [stereo.channels[1]] });
    const files = [{ asset: wav, clips: { low: [0, 1, 0], high: [1, 3, 1] } }];
    const { high } = await readInstrument(files, async (asset) => asset);
    assert.deepEqual(high, {
      samples: Int16Array.of(-32767, 32767),
      sampleRate: 44_100,
      attackFrames: 1,
    });
  });
});

describe('the mixer', () => {
  test('starts a sound early by its attack', () => {
    const wav = mixWav([{ sound: flatSound(100, 20, 5), ms: 50 }], 100);
    assert.equal(readWav(wav).samples.indexOf(100), 45 * FRAMES_A_MS);
  });

  test('sums what overlaps, in any order, and cuts what falls outside', () => {
    const sound = flatSound(1000, 30);
    const strokes = [90, 10, -10, 500].map((ms) => ({ sound, ms }));
    const wav = mixWav([...strokes, { sound, ms: 35, gain: 0.5 }], 100);
    assert.deepEqual(
      levelsAt(wav, [0, 15, 30, 37, 50, 80, 99]),
      [1000, 2000, 1000, 1500, 500, 0, 1000],
    );
  });

  test('fades a held note out, with no click', () => {
    const wav = mixWav(
      [{ sound: flatSound(6400, 200), ms: 0, holdMs: 50 }],
      200,
    );
    const { samples } = readWav(wav);
    assert.deepEqual(levelsAt(wav, [49, 91]), [6400, 0]);
    assert.ok(
      samples.slice(1).every((value, at) => samples[at] - value <= 100),
    );
  });

  test('saturates rather than wrapping round', () => {
    const stroke = { sound: flatSound(30_000, 10), ms: 0 };
    assert.deepEqual(levelsAt(mixWav([stroke, stroke], 10), [5]), [32767]);
  });

  test('clicks over both channels of a song, louder on 1', () => {
    const channels = [0.1, -0.1].map((level) =>
      new Float32Array(44_100).fill(level),
    );
    const song = encodeWav({ channels, sampleRate: 44_100 });
    const beats = beatsBetween(steadyBeatMap(120, 100), 0, 1000);
    const dry = readWav(song).samples;
    const added = readWav(mixOverWav(song, clickStrokes(beats))).samples.map(
      (value, at) => value - dry[at],
    );
    const [left, right] = [0, 1].map((side) =>
      added.filter((_, at) => at % 2 === side),
    );
    assert.deepEqual(left, right);
    const [one, two] = [left.subarray(0, 22_050), left.subarray(22_050)];
    for (const half of [one, two]) {
      assert.ok(Math.abs(half.findIndex((value) => value > 6000) - 4410) < 4);
    }
    assert.ok(Math.max(...one) > 1.3 * Math.max(...two));
  });

  test('repeats a cycle for ten minutes without drift', () => {
    const cycleMs = 8 * beatMsOf(173);
    const strokes = [{ sound: flatSound(100, 1), ms: 100 }];
    const { samples } = readWav(
      repeatWav(strokes, { cycleMs, durationMs: 217 * cycleMs }),
    );
    const lastMs = (samples.lastIndexOf(100) + 1) / FRAMES_A_MS - 1;
    assert.ok(Math.abs(lastMs - (216 * cycleMs + 100)) < 0.05);
  });

  test('carries tails and attacks over the seam of a cycle', () => {
    const strokes = [
      { sound: flatSound(1, 20, 10), ms: 0 },
      { sound: flatSound(100, 250), ms: 80 },
    ];
    const wav = repeatWav(strokes, { cycleMs: 100, durationMs: 450 });
    assert.deepEqual(
      levelsAt(wav, [385, 395, 405, 415, 440]),
      [300, 301, 301, 300, 200],
    );
  });
});

describe('the count voice', () => {
  // A clip's level tells which it is: its count, plus 100 if it is long.
  const bank = {
    'voice-es': Object.fromEntries(
      VOICE_PATTERNS.all.flatMap((count) => [
        [`short-${count}`, flatSound(count, 270, 60)],
        [`long-${count}`, flatSound(100 + count, 420, 60)],
      ]),
    ),
  };
  const heardAt = (bpm, voice, shiftMs = 0) => {
    const endMs = 100 + 7.5 * beatMsOf(bpm);
    const beats = beatsBetween(steadyBeatMap(bpm, 100), 100, endMs);
    const strokes = voiceStrokes(beats, { language: 'es', ...voice }, bank);
    const times = beats.map(({ ms }) => ms + shiftMs);
    return levelsAt(mixWav(strokes, endMs), times);
  };

  test('speaks the counts of each pattern, and no others', () => {
    for (const [pattern, counts] of Object.entries(VOICE_PATTERNS)) {
      assert.deepEqual(
        heardAt(100, { pattern }),
        range(8).map((beat) => (counts.includes(beat + 1) ? 101 + beat : 0)),
      );
    }
  });

  test('starts each word ahead of its beat', () => {
    assert.equal(heardAt(100, { pattern: 'one' }, -59)[0], 101);
    assert.equal(heardAt(100, { pattern: 'one' }, -61)[0], 0);
  });

  test('clips only the words that have no room', () => {
    assert.deepEqual(
      heardAt(220, { pattern: 'steps' }),
      [1, 2, 103, 103, 5, 6, 107, 107],
    );
  });

  test('can count in fours', () => {
    assert.deepEqual(
      heardAt(220, { pattern: 'all', countTo: 4 }),
      [1, 2, 3, 4, 1, 2, 3, 104],
    );
  });
});
