import assert from 'node:assert/strict';
import { test } from 'node:test';
import { steadyBeatMap } from '../beats/index.js';
import { range } from '../numbers/index.js';
import {
  comingEight,
  countEndMs,
  createBeatCounter,
  leadInMs,
  loopOfLastEights,
  loopSpan,
  planVoiceClip,
  positionInLoop,
  sameCountIn,
  sectionAfter,
  sectionBefore,
  skipEights,
  songAfter,
} from './index.js';

// A beat is 500 ms and an eight 4 s, from a first 1 at 1 s.
const songWith = (restarts = []) => ({
  durationMs: 60_000,
  beatMap: { ...steadyBeatMap(120, 1000), restarts },
  sections: [
    { id: 'intro', startCount: 0, endCount: 2 },
    { id: 'coro', startCount: 4, endCount: 6 },
    { id: 'outro', startCount: 6, endCount: 15 },
  ],
});
const song = songWith();
const [intro, coro, outro] = song.sections;

const readAll = (times) => {
  const counter = createBeatCounter();
  return times.map((ms) => counter.read(song, { ms, atMs: ms, rate: 1 }));
};

const struckIn = (readings) =>
  readings.filter((each) => each.isStruck).map((each) => each.position.count);

test('each beat is struck once', () => {
  const readings = readAll(range(250).map((frame) => 900 + frame * 16));
  assert.deepEqual(struckIn(readings), [1, 2, 3, 4, 5, 6, 7, 8]);
});

test('beats that pass during a stall are not struck, but the count is right', () => {
  const readings = readAll([990, 1005, 2300, 2316, 2505]);
  assert.equal(readings[2].position.count, 3);
  assert.deepEqual(struckIn(readings), [1, 4]);
});

test('a clock that stands on a 1 strikes it only once it moves', () => {
  const readings = readAll([5000, 5000, 5035, 5051]);
  const struck = readings.map(({ isStruck }) => isStruck);
  assert.deepEqual(struck, [false, false, true, false]);
});

test('a nudge back across the 1 does not show 1-8-1', () => {
  const readings = readAll([4990, 5004, 4995, 5011]);
  const shown = readings.map(({ position }) => position.count);
  assert.deepEqual(shown, [8, 1, 1, 1]);
  assert.deepEqual(struckIn(readings), [1]);
});

const msOf = ({ startMs, endMs }) => [startMs, endMs];
const spanOf = ({ id }, looped = song) =>
  loopSpan(looped, { kind: 'section', id });

test('a section has an eight of lead-in, where there is room for one', () => {
  assert.deepEqual(msOf(spanOf(coro)), [13_000, 25_000]);
  assert.deepEqual(msOf(spanOf(intro)), [1000, 9000]);
  assert.deepEqual([leadInMs(song, coro), leadInMs(song, intro)], [13_000, 0]);
});

test('a loop turns on the last 1 that the file has', () => {
  assert.equal(spanOf(outro).endMs, 57_000);
});

test('a loop of four eights has four, also at either end of a song with no sections', () => {
  const bare = { ...song, sections: [] };
  const during = (eight) =>
    msOf(loopSpan(bare, loopOfLastEights(bare, 4, eight)));
  assert.deepEqual([6, -1, 14].map(during), [
    [13_000, 29_000],
    [1000, 17_000],
    [41_000, 57_000],
  ]);
});

test('a loop announces the short phrase that it comes round to, and none that it leaves out', () => {
  const inLastEight = (restart) => {
    const looped = songWith([restart]);
    const span = spanOf(coro, looped);
    return positionInLoop(looped, span, span.endMs - 900).shortPhrase;
  };
  assert.equal(inLastEight(52), null);
  assert.deepEqual(inLastEight(28), { counts: 4, inCounts: 2 });
});

test('the next song is of the same dance, and after the last comes the first', () => {
  const songs = ['salsa', 'bachata', 'salsa', 'salsa'].map((dance, id) => ({
    ...song,
    id,
    dance,
    fileUri: 'song.mp3',
  }));
  assert.deepEqual(
    songs.map((each) => songAfter(each, songs, () => false)?.id),
    [2, undefined, 3, 0],
  );
});

test('the next song is mapped, unlocked and on the device', () => {
  const songs = [
    { id: 'link' },
    { id: 'remote', download: {} },
    { id: 'unmapped', fileUri: 'song.mp3', beatMap: null },
    { id: 'locked', fileUri: 'song.mp3', premium: true },
    { id: 'bundled', isBundled: true },
  ].map((each) => ({ ...song, ...each }));
  assert.equal(songAfter(song, songs, ({ premium }) => premium).id, 'bundled');
});

test('Previous restarts a section, or from its first eight goes back one', () => {
  assert.equal(sectionBefore(song, 5), coro);
  assert.equal(sectionBefore(song, 4), intro);
  assert.equal(sectionBefore(song, 0), undefined);
  assert.equal(sectionAfter(song, 2), coro);
  assert.equal(sectionAfter(song, 6), undefined);
});

test('the coming 1 is the one stood on, or else the next', () => {
  const eights = [0, 1000, 1200, 5000].map((ms) =>
    comingEight(song.beatMap, ms),
  );
  assert.deepEqual(eights, [0, 0, 1, 1]);
});

test('moving by an eight keeps the count, past a short phrase too', () => {
  const { beatMap } = songWith([12]);
  assert.equal(sameCountIn(beatMap, 1600, 1), 5600);
  assert.equal(sameCountIn(beatMap, 4100, 1), 10_100);
  assert.equal(sameCountIn(beatMap, 10_100, 1), 4100);
});

test('a half-mapped link song is counted past the end of its map', () => {
  const link = { ...song, durationMs: null, sections: [intro] };
  assert.ok(countEndMs(link) > 10 * 60_000);
  assert.equal(countEndMs(song), 60_000);
});

test('a loop stays inside a copy whose opening is cut', () => {
  const cut = { ...song, beatMap: steadyBeatMap(120, -17_000) };
  const loops = [{ kind: 'section', id: 'coro' }, loopOfLastEights(cut, 4, 5)];
  assert.deepEqual(
    loops.map((loop) => loopSpan(cut, loop).startMs),
    [3000, 3000],
  );
});

test('one voice clip covers a usual song, with its beats spread for the speed', () => {
  const clip = planVoiceClip({ ...song, endMs: 60_000, rate: 0.5 }, 30_000);
  assert.ok(clip.covers(-60_000) && clip.covers(120_000));
  assert.deepEqual(clip.beats.slice(0, 2), [
    { ms: clip.placeOf(-3000), count: 1 },
    { ms: clip.placeOf(-3000) + 1000, count: 2 },
  ]);
});

test('a long song gets five minutes of voice around the place asked for', () => {
  const clip = planVoiceClip({ ...song, endMs: 900_000, rate: 1 }, 400_000);
  assert.equal(clip.durationMs, 300_000);
  assert.deepEqual([200_000, 400_000, 599_000].map(clip.covers), [
    false,
    true,
    false,
  ]);
});

test('a skip from a hair before a 1 goes on from that 1', () => {
  assert.equal(skipEights(song.beatMap, 4999.9, 1), 9000);
  assert.equal(skipEights(song.beatMap, 6000, -1), 1000);
});
