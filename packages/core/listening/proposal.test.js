import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';
import { makeSong } from '../../../test/support/madeSong.js';
import { beatsOffCount } from '../../../test/support/onCount.js';
import { cutSong, joinSongs } from '../../../test/support/splice.js';
import { BeatMapSchema, steadyBeatMap, timeOfBeat } from '../beats/index.js';
import { danceOf, DANCES } from '../dances/index.js';
import { range, seededRandom } from '../numbers/index.js';
import { presetsFor } from '../sections/index.js';
import { finish } from '../slices/index.js';
import { MONO_RATE_HZ } from '../waveform/index.js';
import { measureFeatures, proposeMap, suggestSections } from './index.js';

const salsa = danceOf('salsa');
const formWith = (chorusBars) => [
  ['verse', 16],
  ['chorus', chorusBars],
  ['verse', 16],
  ['mambo', 16],
  ['chorus', 16],
];
const songOf = (fields) =>
  makeSong({ form: formWith(16), durationMs: 107_000, looseMs: 6, ...fields });
const song = songOf();

const propose = ({ samples }, dance = salsa) =>
  finish(proposeMap(finish(measureFeatures(samples)), dance));

// The times of the true beats that the proposal gets wrong.
const missesOf = ({ beatMap }, { beats, counts }) => {
  v.assert(BeatMapSchema, beatMap);
  const countOf = (beat) => counts[beat];
  return beatsOffCount(beatMap, beats, { countOf }).map((beat) => beats[beat]);
};

const assertRightAround = (proposal, spliced, ms) =>
  assert.deepEqual(
    missesOf(proposal, spliced).filter((miss) => Math.abs(miss - ms) > 4000),
    [],
  );

const kindsOf = ({ doubts }) => doubts.map(({ kind }) => kind);

test('a song is counted with no taps, wherever its file begins', () => {
  const live = songOf({ drift: 0.02 });
  for (const beat of [0, 2, 4, 7]) {
    const cut = cutSong(live, beat);
    const proposal = propose(cut);
    assert.deepEqual(missesOf(proposal, cut), []);
    assert.ok(Math.abs(proposal.beatMap.bpm - 180) < 2);
    assert.equal(proposal.oneStatus, 'sure');
    assert.deepEqual(proposal.doubts, []);
  }
});

test('the telling place is the start of a part', () => {
  const { tellingMs } = propose(song);
  assert.ok(
    [64, 128, 192, 256].some(
      (beat) => Math.abs(song.beats[beat] - tellingMs) < 20,
    ),
  );
});

test('a four-beat phrase restarts the count, with or without a break', () => {
  for (const breaks of [[], [{ beat: 129, beats: 3 }]]) {
    const odd = songOf({ form: formWith(17), breaks });
    const proposal = propose(odd);
    assert.deepEqual(missesOf(proposal, odd), []);
    assert.deepEqual(proposal.beatMap.restarts, [132]);
    assert.ok(kindsOf(proposal).includes('shortPhrase'));
  }
});

test('a break that keeps the count is no four-beat phrase', () => {
  const broken = songOf({ breaks: [{ beat: 125, beats: 3 }] });
  const proposal = propose(broken);
  assert.deepEqual(missesOf(proposal, broken), []);
  assert.deepEqual(kindsOf(proposal), ['stop']);
});

test('after a stop of no whole number of beats, the 1 is found afresh', () => {
  for (const stopMs of [800, 1170, 1480, 2750]) {
    const stopped = joinSongs(
      cutSong(song, 0, 128),
      stopMs,
      cutSong(song, 128),
    );
    const proposal = propose(stopped);
    assertRightAround(proposal, stopped, stopped.beats[128]);
    assert.notDeepEqual(proposal.doubts, []);
  }
});

test('after a join, the tempo and the 1 are found afresh', () => {
  for (const [bpm, gapMs] of [
    [148, 0],
    [215, 900],
  ]) {
    const medley = joinSongs(
      cutSong(song, 0, 301),
      gapMs,
      cutSong(songOf({ bpm, seed: 2 }), 0),
    );
    const proposal = propose(medley);
    assertRightAround(proposal, medley, medley.beats[301]);
    assert.ok(kindsOf(proposal).includes('join'));
  }
});

test('the count starts with the music, and not with the noise before it', () => {
  const random = seededRandom(1);
  const late = songOf({ firstBeatMs: 12_000 });
  const samples = late.samples.map((sample, at) =>
    at < 12 * MONO_RATE_HZ ? 0.1 * (random() - 0.5) : sample,
  );
  assert.ok(
    Math.abs(timeOfBeat(propose({ samples }).beatMap, 0) - 12_000) < 20,
  );
});

test('a vamp with no phrases, or a short clip, is not called sure', () => {
  const vamp = makeSong({ looseMs: 6, durationMs: 240_000 });
  for (const vague of [vamp, cutSong(song, 40, 100)]) {
    assert.equal(propose(vague).oneStatus, 'unsure');
  }
});

test('a song filed under the wrong dance gets a true pulse, and no certainty', () => {
  const proposal = propose(songOf({ bpm: 170 }), danceOf('bachata'));
  assert.equal(Math.round(proposal.beatMap.bpm), 170);
  assert.deepEqual(proposal.sureOf, { beat: false, bar: false, one: false });
});

test('silence and noise get no proposal, and any clip a valid one or none', () => {
  const random = seededRandom(1);
  for (const sampleAt of [() => 0, () => random() - 0.5]) {
    assert.equal(propose({ samples: song.samples.map(sampleAt) }), null);
  }
  for (const seconds of range(14)) {
    for (const dance of [salsa, danceOf('kizomba')]) {
      const proposal = propose(
        { samples: song.samples.subarray(0, seconds * MONO_RATE_HZ) },
        dance,
      );
      if (proposal) v.assert(BeatMapSchema, proposal.beatMap);
    }
  }
});

test('sections start on their eights, and parts that sound alike share a name', () => {
  const suggested = finish(
    suggestSections(song.samples, steadyBeatMap(180, 500), salsa),
  );
  assert.deepEqual(suggested.map(Object.values), [
    ['cuerpo', 0, 8],
    ['coro', 8, 16],
    ['cuerpo', 16, 24],
    ['mambo', 24, 32],
    ['coro', 32, 40],
  ]);
  assert.deepEqual(propose(song).sections, suggested);
});

test('one vamp, silence, or a map that starts past the end has no sections', () => {
  for (const [samples, firstBeatMs] of [
    [makeSong({ looseMs: 6 }).samples, 500],
    [song.samples.map(() => 0), 500],
    [song.samples, 200_000],
  ]) {
    assert.deepEqual(
      finish(suggestSections(samples, steadyBeatMap(180, firstBeatMs), salsa)),
      [],
    );
  }
});

test("every name that can be suggested is one of its dance's presets", () => {
  for (const id of DANCES) {
    assert.deepEqual(
      danceOf(id).usualForm.filter((name) => !presetsFor(id).includes(name)),
      [],
    );
  }
});
