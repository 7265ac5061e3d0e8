import assert from 'node:assert/strict';
import { test } from 'node:test';
import { linkSong } from '../../../test/support/songs.js';
import {
  beatsBetween,
  positionAt,
  steadyBeatMap,
  timeOfBeat,
} from '../beats/index.js';
import { gapsOf, range } from '../numbers/index.js';
import { sectionSpan } from '../songs/index.js';
import {
  offGridMs,
  withBeatsShifted,
  withHalfBeat,
  withOnePinned,
  withTempoScaled,
} from './grid.js';
import {
  shortPhrases,
  withOneAndFiveSwapped,
  withOneFrom,
  withOnesMoved,
  withOneThroughout,
  withoutRestart,
  withStartAt,
} from './ones.js';
import { displacedSections, withNewBeats } from './sections.js';

const SONG_MS = 180_000;
const STEADY = steadyBeatMap(120, 0);
// 120 BPM for the first minute, then 150, with a four-beat phrase at beat 160.
const LIVE = {
  bpm: 120,
  anchors: [
    [0, 1000],
    [120, 61_000],
    [400, 173_000],
  ],
  restarts: [164],
};

const beatsOf = (map, fromMs = 0, toMs = SONG_MS) =>
  beatsBetween(map, fromMs, toMs);
const timesOf = (...span) => beatsOf(...span).map(({ ms }) => Math.round(ms));
const countsOf = (...span) => beatsOf(...span).map(({ count }) => count);
const countAt = (beatMap, ms) => positionAt({ beatMap }, ms).count;

test('taps that sat on the "and" move half a beat with one press', () => {
  const moved = withHalfBeat(LIVE, 1);
  for (const beat of range(400)) {
    assert.equal(timeOfBeat(moved, beat), timeOfBeat(LIVE, beat + 0.5));
  }
  assert.deepEqual(moved.restarts, LIVE.restarts);
  assert.deepEqual(timesOf(withHalfBeat(STEADY, -1), 0, 1000), [250, 750]);
  assert.equal(countAt(withHalfBeat(STEADY, -1), 3750), 1);
});

test('a 1 pinned 120 ms off the grid stretches its neighbours, and no beat appears or vanishes', () => {
  for (const offMs of [120, -120]) {
    assert.equal(offGridMs(LIVE, 33_000 + offMs), offMs);
    const pinned = withOnePinned(LIVE, 33_000 + offMs);
    assert.deepEqual(countsOf(pinned), countsOf(LIVE));
    const before = timesOf(LIVE);
    const moves = timesOf(pinned).map((ms, at) => ms - before[at]);
    assert.deepEqual(
      moves.filter(Boolean),
      [1, 2, 3, 4, 3, 2, 1].map((quarters) => (quarters * offMs) / 4),
    );
  }
});

test('past the last anchor, the beats carry on from a pin at their tempo', () => {
  const pinned = withOnePinned(STEADY, 40_120);
  assert.deepEqual(timesOf(pinned, 0, 38_001), timesOf(STEADY, 0, 38_001));
  assert.deepEqual(new Set(gapsOf(timesOf(pinned, 40_120))), new Set([500]));
});

test('a four-beat phrase at 1:30 counts 1-2-3-4, 1-2-3, and nothing before it changes', () => {
  const map = steadyBeatMap(120, 2000);
  const repaired = withOneFrom(map, 91_960);
  assert.deepEqual(countsOf(repaired, 90_000, 93_500), [1, 2, 3, 4, 1, 2, 3]);
  assert.deepEqual(beatsOf(repaired, 0, 92_000), beatsOf(map, 0, 92_000));
  assert.deepEqual(timesOf(repaired), timesOf(map));
});

test('a short phrase is listed, and can be taken out again', () => {
  const phrase = { counts: 4, fromMs: 77_000, restartMs: 78_600 };
  assert.deepEqual(shortPhrases(LIVE), [phrase]);
  assert.equal(countAt(withoutRestart(LIVE, 78_600), 78_600), 5);
});

test('a later repair still holds after an earlier one', () => {
  const repaired = withOneFrom(LIVE, timeOfBeat(LIVE, 42));
  assert.deepEqual(repaired.restarts, [42, 164]);
  assert.deepEqual(withOneFrom(LIVE, timeOfBeat(LIVE, 44)).restarts, [44]);
});

test('a second try at a 1 replaces the first', () => {
  assert.deepEqual(withOneFrom(LIVE, timeOfBeat(LIVE, 165)).restarts, [165]);
});

test('a 1 within the first eight starts the song, and leaves no short eight', () => {
  const repaired = withOneFrom(STEADY, 1500);
  assert.equal(timeOfBeat(repaired, 0), 1500);
  assert.deepEqual(repaired.restarts, []);
});

test('a beat that is a 1 already changes nothing', () => {
  assert.equal(withOneFrom(LIVE, 5030), LIVE);
  assert.equal(withOneThroughout(LIVE, 4970), LIVE);
});

test('"This is 1" mid-song counts back to the earliest whole eight', () => {
  for (const beat of range(8)) {
    const moved = withOneThroughout(STEADY, 60_000 + beat * 500);
    assert.equal(timeOfBeat(moved, 0), beat * 500);
    assert.deepEqual(timesOf(moved), timesOf(STEADY));
  }
});

test('moving the 1 a beat at a time comes round after eight moves', () => {
  assert.equal(countAt(withOnesMoved(LIVE, 1), 5500), 1);
  assert.equal(countAt(withOnesMoved(LIVE, -1), 4500), 1);
  for (const by of [1, -1]) {
    assert.deepEqual(
      range(8).reduce((map) => withOnesMoved(map, by), STEADY),
      STEADY,
    );
  }
});

test('swapping 1 and 5 holds on both sides of a short phrase, and twice undoes it', () => {
  const swapped = withOneAndFiveSwapped(LIVE);
  for (const beat of [8, 172]) {
    assert.equal(countAt(swapped, timeOfBeat(LIVE, beat)), 5);
  }
  assert.deepEqual(withOneAndFiveSwapped(swapped), LIVE);
});

test('½× keeps the 1 that the user gave, and 2× brings the beats back', () => {
  const halved = withTempoScaled(STEADY, 0.5, 12_000);
  assert.equal(halved.bpm, 60);
  assert.deepEqual(countsOf(halved, 12_000, 15_000), [1, 2, 3]);
  assert.deepEqual(beatsOf(withTempoScaled(halved, 2)), beatsOf(STEADY));
});

test('a tempo is never scaled out of range', () => {
  assert.equal(withTempoScaled(LIVE, 2), LIVE);
});

test('a nudge moves every beat by the same time', () => {
  assert.deepEqual(
    timesOf(withBeatsShifted(LIVE, 10)),
    timesOf(LIVE).map((ms) => ms + 10),
  );
});

test('the music starts on the nearest 1, and every count stays', () => {
  const started = withStartAt(LIVE, 20_000);
  assert.equal(timeOfBeat(started, 0), 21_000);
  assert.deepEqual(countsOf(started), countsOf(LIVE));
  assert.deepEqual(withStartAt(started, 0), LIVE);
  assert.equal(timeOfBeat(withStartAt(steadyBeatMap(120, 3500), 0), 0), 3500);
});

const SECTIONS = [
  ['intro', 0, 4],
  ['cuerpo', 4, 12],
  ['coro', 14, 22],
];
const eightsOf = ({ sections }) =>
  sections.map(({ name, startCount, endCount }) => [
    name,
    startCount,
    endCount,
  ]);

test('three sections stay on their music when the beats are marked again', () => {
  const song = linkSong({
    beatMap: steadyBeatMap(75, 7000),
    sections: SECTIONS,
  });
  const marked = withNewBeats(song, steadyBeatMap(150, 630));
  assert.equal(marked.bpm, 150);
  song.sections.forEach((section, index) => {
    const { startMs, endMs } = sectionSpan(song, section);
    assert.deepEqual(sectionSpan(marked, marked.sections[index]), {
      startMs: startMs + 30,
      endMs: endMs + 30,
    });
  });
});

test('sections keep their lengths when 1 and 5 are swapped', () => {
  const song = linkSong({ beatMap: LIVE, sections: SECTIONS });
  const swapped = withNewBeats(song, withOneAndFiveSwapped(LIVE));
  assert.deepEqual(eightsOf(swapped), SECTIONS);
  assert.deepEqual(withNewBeats(swapped, LIVE), song);
});

const displacedNames = (song, beatMap) =>
  Object.values(displacedSections(song, beatMap)).map((sections) =>
    sections.map(({ name }) => name),
  );

test('a later start pushes no section along, and names those that it costs', () => {
  const song = linkSong({ beatMap: STEADY, sections: SECTIONS });
  const started = withStartAt(STEADY, 20_000);
  assert.deepEqual(eightsOf(withNewBeats(song, started)), [
    ['cuerpo', 0, 7],
    ['coro', 9, 17],
  ]);
  assert.deepEqual(displacedNames(song, started), [['intro'], ['cuerpo']]);
});

test('½× names the sections that longer eights would move, and the others come back whole with 2×', () => {
  const sections = [
    ['intro', 0, 3],
    ['break', 3, 4],
    ['cuerpo', 4, 8],
    ['coro', 8, 10],
  ];
  const song = linkSong({ beatMap: STEADY, sections });
  const halved = withTempoScaled(STEADY, 0.5);
  assert.deepEqual(displacedNames(song, halved), [[], ['intro', 'break']]);
  const back = withNewBeats(withNewBeats(song, halved), STEADY);
  assert.deepEqual(eightsOf(back).slice(2), sections.slice(2));
});

test('moving the 1 displaces no section, however short', () => {
  const sections = range(30).map((eight) => ['coro', eight, eight + 1]);
  const song = linkSong({ beatMap: steadyBeatMap(120, 1700), sections });
  for (const by of [-3, -1, 1, 4]) {
    const moved = withOnesMoved(song.beatMap, by);
    assert.deepEqual(displacedNames(song, moved), [[], []], `by ${by}`);
  }
});
