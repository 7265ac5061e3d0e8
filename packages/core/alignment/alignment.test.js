import assert from 'node:assert/strict';
import { test } from 'node:test';
import { beatsOffCount } from '../../../test/support/onCount.js';
import { copyOf, makeRecording } from '../../../test/support/recordings.js';
import { fileSong } from '../../../test/support/songs.js';
import { finish } from '../slices/index.js';
import { withMap } from '../songs/index.js';
import {
  findMapsFor,
  lineUp,
  makeSignature,
  misfitOf,
  replaceOnAudio,
} from './index.js';

const audioOf = (mono, name = 'track.mp3') => ({
  mono,
  name,
  title: '',
  durationMs: Math.round(mono.length / 11.025),
});

const songOf = ({ samples, beatMap }, fields) => ({
  ...fileSong({ beatMap, oneStatus: 'confirmed' }),
  signature: finish(makeSignature(samples)),
  ...fields,
});

const recording = makeRecording();
const song = songOf(recording);
const EIGHT_MS = 8000 / 3;

const onCopy = (mapped, ...parts) =>
  finish(lineUp(mapped, audioOf(copyOf(recording.samples, ...parts))));

const assertOnBeats = ({ beatMap }, beats, timeOf, withinMs = 8) =>
  assert.deepEqual(beatsOffCount(beatMap, beats.map(timeOf), { withinMs }), []);

for (const [how, shiftMs, parts] of [
  ['more lead-in', 300, [300, [0]]],
  ['a lead-in of whole eights', 4 * EIGHT_MS, [4 * EIGHT_MS, [0]]],
  ['its opening cut', -21_007, [[21_007]]],
  ['both ends cut', -10_000, [[10_000, 40_000]]],
]) {
  test(`a map finds its place in a copy with ${how}`, () => {
    const { fit, map } = onCopy(song, ...parts);
    assert.deepEqual([fit, map.oneStatus], ['same', 'confirmed']);
    assertOnBeats(map, recording.beats, (ms) => ms + shiftMs);
  });
}

test('a map follows a copy that runs half a percent slow', () => {
  const { samples, beats } = recording;
  const slow = samples.map((_, at) => samples[Math.round(at / 1.005)]);
  const { fit, map } = finish(lineUp(song, audioOf(slow)));
  assert.equal(fit, 'same');
  assertOnBeats(map, beats, (ms) => ms * 1.005, 20);
});

test('everything in a map moves with it, and nothing is lost on the way back', () => {
  const doubts = [{ kind: 'stop', startMs: 2000, endMs: 4000 }];
  const cut = onCopy({ ...song, doubts }, [20_000]).map;
  assert.ok(Math.abs(cut.doubts[0].startMs + 18_000) < 8);
  const { map } = finish(
    lineUp(withMap(song, cut), audioOf(recording.samples)),
  );
  assert.deepEqual(withMap(song, map), { ...song, doubts });
});

for (const [how, parts] of Object.entries({
  'four eights taken out': [[0, 36_000], [36_000 + 4 * EIGHT_MS]],
  'a bar played twice': [[0, 36_000], [36_000 - EIGHT_MS / 2]],
  'a longer ending': [[0], [0, 30_000]],
})) {
  test(`a copy with ${how} is another edit, doubted from where it differs`, () => {
    const { fit, map } = onCopy(song, ...parts);
    assert.deepEqual([fit, map.oneStatus], ['edit', 'unsure']);
    assertOnBeats(map, recording.beats, (ms) => ms);
    const [{ kind, startMs }] = map.doubts;
    assert.equal(kind, 'otherEdit');
    assert.ok(Math.abs(startMs - (parts[0][1] ?? 60_000)) < 6000, `${startMs}`);
  });
}

test('another tune by the same band at the same tempo is another song', () => {
  const { samples } = makeRecording({ seed: 9 });
  const { fit, map } = finish(lineUp(song, audioOf(samples)));
  assert.deepEqual(
    [fit, map.beatMap, map.signature],
    ['other', song.beatMap, song.signature],
  );
});

test('a loop is placed by its start or its end, and is a guess without either', () => {
  const loop = copyOf(
    recording.samples,
    500,
    ...Array(20).fill([500, 500 + EIGHT_MS]),
  );
  const looped = songOf({ ...recording, samples: loop });
  const on = (...parts) =>
    finish(lineUp(looped, audioOf(copyOf(loop, ...parts))));
  for (const [shiftMs, { fit, map }] of [
    [4000, on(4000, [0])],
    [-4100, on([4100])],
  ]) {
    assert.equal(fit, 'same');
    assertOnBeats(map, recording.beats, (ms) => ms + shiftMs);
  }
  assert.equal(on([4100, 47_000]).fit, 'guessed');
});

test('silence and a few seconds of sound have no signature, and fit none', () => {
  for (const mono of [
    new Float32Array(200_000),
    recording.samples.subarray(0, 30_000),
    new Float32Array(0),
  ]) {
    assert.equal(finish(makeSignature(mono)), null);
    assert.equal(finish(lineUp(song, audioOf(mono))).fit, 'other');
  }
});

test('audio that cannot be decoded is judged by its length', () => {
  const fitOf = (durationMs) => finish(lineUp(song, { durationMs })).fit;
  assert.deepEqual([60_200, 80_000].map(fitOf), ['guessed', 'edit']);
});

// Maps that people hold were signed like this, so it must never change.
test('a signature is made as it always was', () => {
  const chirps = new Float32Array(66_150).map((_, at) =>
    Math.sin((at % 7001) ** 2 / 5000),
  );
  assert.deepEqual(finish(makeSignature(chirps)), {
    startMs: 0,
    endMs: 5944,
    rises: '8OHjx108eHjx148ODjx94cGjrx94eGj7194OHjx194OHjx118eHjx148ODjx94cG',
  });
});

test('a file finds its maps by sound, whatever it is called', () => {
  const other = songOf(makeRecording({ seed: 9 }), {
    id: 'other',
    title: 'Luna',
  });
  const waiting = [other, song, { ...song, id: 'second map' }];
  const found = finish(
    findMapsFor(audioOf(recording.samples, 'Luna.mp3'), waiting),
  );
  assert.deepEqual(
    found.map((each) => each.song.id),
    ['son', 'second map'],
  );
});

test('a song with no signature is found by its name, or else by its length', () => {
  const waiting = [
    fileSong({ id: 'son', title: 'Son', beatMap: null }),
    fileSong({ id: 'puerto', title: 'Son del Puerto', beatMap: null }),
    { ...song, id: 'luna', title: 'Luna', signature: null },
  ];
  const idFor = (name) =>
    finish(findMapsFor(audioOf(recording.samples, name), waiting))[0].song.id;
  assert.deepEqual(['03_SON_del_puerto.mp3', 'Sonido.mp3'].map(idFor), [
    'puerto',
    'luna',
  ]);
});

for (const [whose, durationMs] of [
  ['an old file’s', 60_000],
  ['a link’s', null],
]) {
  test(`${whose} map is fitted to the beat, and left to be checked`, () => {
    const { samples, beats, beatMap } = makeRecording({ drift: 0.03 });
    const old = fileSong({ beatMap, durationMs, oneStatus: 'confirmed' });
    const { fit, map } = finish(
      lineUp(old, audioOf(copyOf(samples, 2400, [0]))),
    );
    assert.deepEqual([fit, map.oneStatus], ['guessed', 'unsure']);
    assertOnBeats(map, beats, (ms) => ms + 2400, 25);
    assert.equal(
      finish(lineUp(old, audioOf(makeRecording({ bpm: 170 }).samples))).fit,
      'other',
    );
  });
}

test('their map replaces mine only if it fits my audio', () => {
  const choiceOn = ({ samples }) =>
    finish(replaceOnAudio({ theirs: song }, audioOf(samples))).choice;
  assert.equal(choiceOn(recording), 'replace');
  assert.equal(choiceOn(makeRecording({ seed: 9, bpm: 150 })), 'keepBoth');
});

test('audio that could not be heard can only misfit by its length', () => {
  const fitting = finish(lineUp(song, { durationMs: song.durationMs + 9000 }));
  assert.equal(misfitOf(fitting).cause, 'length');
});
