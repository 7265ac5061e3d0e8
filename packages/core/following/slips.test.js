import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeSong } from '../../../test/support/madeSong.js';
import { timeOfBeat } from '../beats/index.js';
import { clamp } from '../numbers/index.js';
import { finish } from '../slices/index.js';
import { measureOnsets } from './index.js';
import { mendSlips } from './slips.js';

const { samples, sampleRate, beats } = makeSong({ looseMs: 8 });
const onsets = finish(measureOnsets(samples, sampleRate));
const truth = { anchors: beats.map((ms, beat) => [beat, ms]) };
const doubt = { from: 80, to: 96 };

const slippedBy = (slip) => ({
  anchors: beats.map((_, beat) => {
    const share = clamp((beat - doubt.from) / (doubt.to - doubt.from), 0, 1);
    return [beat, timeOfBeat(truth, beat + slip * share)];
  }),
});

const assertShifted = ({ anchors }, shift) => {
  for (const [beat, ms] of anchors) {
    assert.ok(
      Math.abs(ms - timeOfBeat(truth, beat + shift)) < 30,
      `beat ${beat}`,
    );
  }
};

test('a slip in a doubtful stretch is mended once the groove returns', () => {
  for (const slip of [-1, -0.5, 0, 0.25, 0.5]) {
    assertShifted(finish(mendSlips(onsets, slippedBy(slip), [doubt], 10)), 0);
  }
});

test('the side that was tapped is the one that is trusted', () => {
  assertShifted(finish(mendSlips(onsets, slippedBy(0.5), [doubt], 150)), 0.5);
});

test('where nothing was in doubt, a groove that moves is left to the band', () => {
  const grid = slippedBy(0.5);
  assert.deepEqual(finish(mendSlips(onsets, grid, [], 10)), grid);
});
