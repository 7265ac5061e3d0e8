import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileSong } from '../../../test/support/songs.js';
import { loadBundledBank } from '../../scripts/sounds/bundled.js';
import { clickStrokes, mixWav, readWav } from '../audio/index.js';
import { renderPiece } from '../band/index.js';
import { beatsBetween, steadyBeatMap, timeOfBeat } from '../beats/index.js';
import { DANCES } from '../dances/index.js';
import {
  counted,
  excerptOf,
  mixRound,
  planDrop,
  planRound,
  scoreRound,
  stageAt,
} from './index.js';

const bank = await loadBundledBank();
const voice = { language: 'en', bank };

// It speeds up from 120 to 150, and its third eight has four counts.
const WANDERING = {
  bpm: 120,
  anchors: [
    [0, 300],
    [16, 8300],
    [64, 27_500],
  ],
  restarts: [20],
};

const clicksOn = (beatMap) =>
  mixWav(clickStrokes(beatsBetween(beatMap, 0, 30_000)), 30_000);

const onsetsMsOf = (wav) => {
  const { samples, sampleRate } = readWav(wav);
  const onsetsMs = [];
  samples.forEach((sample, frame) => {
    const ms = (1000 * frame) / sampleRate;
    const isNew = ms - (onsetsMs.at(-1) ?? -Infinity) > 100;
    if (isNew && Math.abs(sample) > 1000) onsetsMs.push(ms);
  });
  return onsetsMs;
};

const peakOf = (wav, fromMs = 0, toMs = Infinity) => {
  const { samples, sampleRate } = readWav(wav);
  return samples
    .subarray((fromMs * sampleRate) / 1000, (toMs * sampleRate) / 1000)
    .reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0);
};

const mix = (plan, wav) =>
  mixRound(
    plan,
    excerptOf(wav, plan.source.fromMs, plan.durationMs * plan.rate),
    voice,
  );

const mixBand = (round) => {
  const plan = planRound(round);
  const { wav } = renderPiece(plan.source.piece, bank);
  return { plan, wav: mix(plan, wav) };
};

test('every target of a song falls on its beat in the audio, at any speed', () => {
  const song = { beatMap: WANDERING };
  for (const rate of [0.5, 1, 1.25]) {
    const plan = planRound({ mode: 'everyBeat', song, fromEight: 1, rate });
    const heardMs = onsetsMsOf(mix(plan, clicksOn(WANDERING)))
      .map((ms) => ms / rate)
      .filter((ms) => plan.opensMs < ms && ms < plan.closesMs);
    const { score, taps } = scoreRound(plan, heardMs);
    assert.deepEqual([score, taps], [100, 32]);
  }
});

test('at half speed, an offset is still in milliseconds of the wall clock', () => {
  const song = { beatMap: steadyBeatMap(180, 0) };
  const plan = planRound({ mode: 'on1', song, rate: 0.5 });
  assert.equal(plan.bpm, 90);
  assert.equal(Math.round(plan.targets[0].beatMs), 667);
});

test('the targets follow a short phrase', () => {
  const song = { beatMap: WANDERING };
  const { targets } = planRound({ mode: 'on2', song, fromEight: 1 });
  assert.deepEqual(
    targets.map(({ count }) => count),
    [2, 6, 2, 2, 6, 2, 6, 2],
  );
});

test('a song that starts at once is still counted in for a whole eight', () => {
  const plan = planRound({ mode: 'on1', song: { beatMap: WANDERING } });
  const onsetsMs = onsetsMsOf(mix(plan, clicksOn(WANDERING)));
  assert.equal(onsetsMs.filter((ms) => ms < plan.opensMs).length, 8);
});

test('a drop is the song alone, and its counted copy has a word on every beat', () => {
  const song = fileSong({
    beatMap: WANDERING,
    durationMs: 30_000,
    oneStatus: 'sure',
  });
  const drop = planDrop([song], [], () => 0.5);
  const beats = beatsBetween(drop.beatMap, 0, drop.durationMs - 1);
  const onsetsMs = onsetsMsOf(mix(drop, clicksOn(WANDERING)));
  assert.equal(onsetsMs.length, beats.length);
  const spoken = mix(counted(drop), mixWav([], 30_000));
  beats.forEach(({ ms }, index) => {
    assert.ok(Math.abs(onsetsMs[index] - ms) < 2);
    assert.ok(peakOf(spoken, ms, ms + 50) > 1000);
  });
});

test('nothing sounds in bars 3 and 4 of a silent count, not even the voice', () => {
  const { plan, wav } = mixBand({
    mode: 'silent',
    piece: { dance: 'salsa' },
    helps: { voice: 'all' },
  });
  const msOf = (beat) => timeOfBeat(plan.beatMap, plan.startBeat + beat);
  const heard = [0, 8, 16, 24, 32].map((beat) => [
    stageAt(plan, msOf(beat + 0.1)),
    peakOf(wav, msOf(beat), msOf(beat + 7.5)) > 0,
  ]);
  assert.deepEqual(heard, [
    ['tapping', true],
    ['muted', false],
    ['tapping', true],
    ['muted', false],
    ['over', true],
  ]);
});

test('neither the count-in nor the voice makes any band clip', () => {
  for (const dance of DANCES) {
    for (const pattern of [null, 'all']) {
      const helps = { voice: pattern };
      const { wav } = mixBand({ mode: 'on1', piece: { dance }, helps });
      assert.ok(peakOf(wav) < 32_767, `${dance}, voice ${pattern}`);
    }
  }
});
