import assert from 'node:assert/strict';
import { test } from 'node:test';
import { makeSong } from '../../../test/support/madeSong.js';
import { finish } from '../slices/index.js';
import { onStrongestStrokes } from './grid.js';
import { measureOnsets } from './index.js';

test('a grid on straight or swung sixteenths moves onto the strokes', () => {
  const { samples, sampleRate, beats } = makeSong({ bpm: 100 });
  const onsets = finish(measureOnsets(samples, sampleRate));
  for (const earlyMs of [0, 100, 120, 150]) {
    const anchors = beats.map((ms, beat) => [beat, ms - earlyMs]);
    const moved = finish(onStrongestStrokes(onsets, { anchors }));
    assert.ok(Math.abs(moved.anchors[20][1] - beats[20]) < 20, `${earlyMs} ms`);
  }
});
