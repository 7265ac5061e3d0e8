import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import * as v from 'valibot';
import { beatsOffCount } from '../../../test/support/onCount.js';
import { linkSong } from '../../../test/support/songs.js';
import { timeOfBeat } from '../beats/index.js';
import {
  addRepair,
  draftOf,
  markedSong,
  markingOf,
  newDraft,
  startOnes,
  tapOne,
} from '../marking/index.js';
import { range } from '../numbers/index.js';
import { Problem } from '../problems/index.js';
import { MapSchema } from '../songs/index.js';
import {
  firstJoinMs,
  fitOpening,
  hasGuessedOpening,
  joinableSections,
  joinEightFrom,
  openingEndMs,
  sectionInDoubt,
  settlePulse,
  stepJoinEight,
  withOpening,
} from './index.js';

// A band that speeds up, after an intro of 13 seconds with no beat.
const bandFrom = (firstMs) =>
  range(400).map((beat) => firstMs + beat * (340 - beat * 0.04));
const BEATS = bandFrom(13_000);
const onesOf = (beats) => beats.filter((_, beat) => beat % 8 === 0);
const ONES = onesOf(BEATS);

const save = (song, draft) => markedSong(song, markingOf(song, draft));
const mark = (taps, [first, ...rest]) =>
  save(
    linkSong({ beatMap: null }),
    rest.reduce(tapOne, startOnes({ ...newDraft(), taps }, first)),
  );
const LATE = mark(BEATS.slice(27, 39), ONES.slice(5));
const asVersion1 = (song) => ({ ...song, tappedSpans: [] });

const assertJoinsOn = (song, oneMs) => {
  const aheadMs = firstJoinMs(song) - oneMs;
  assert.ok(Math.abs(aheadMs) < 50, `${aheadMs} ms from that 1`);
  const heard = BEATS.filter((ms) => ms >= oneMs).map((ms) => ms + aheadMs);
  assert.deepEqual(beatsOffCount(song.beatMap, heard), []);
};

const passOver = (song, lateMs = 0) =>
  ONES.map((ms) => ms + lateMs).filter((ms) => ms < openingEndMs(song));

test('a song that was marked partway is joined on its first tapped 1', () => {
  assert.ok(hasGuessedOpening(LATE));
  assertJoinsOn(LATE, ONES[5]);
  assertJoinsOn(asVersion1(LATE), ONES[5]);
});

test('a song that was tapped from its first 1 is joined at the top', () => {
  for (const firstMs of [600, -40]) {
    const beats = bandFrom(firstMs);
    const song = mark(beats.slice(0, 16), onesOf(beats).slice(2));
    assert.ok(Math.abs(firstJoinMs(song) - firstMs) < 20);
    assert.ok(!hasGuessedOpening(asVersion1(song)));
  }
});

test('a press between two tapped beats does not vouch for the top', () => {
  const beats = bandFrom(600);
  const ones = onesOf(beats).map((ms) => ms + 180);
  const song = mark(beats.slice(0, 16), ones.slice(2));
  assert.ok(Math.abs(firstJoinMs(song) - ones[2]) < 50);
});

test('a first press on the 5 is never joined on, once it is put right', () => {
  const song = mark(BEATS.slice(0, 16), [BEATS[20], ...ONES.slice(3)]);
  assertJoinsOn(song, ONES[3]);
  assertJoinsOn(asVersion1(song), ONES[3]);
  assertJoinsOn(withOpening(song, fitOpening(song, passOver(song))), ONES[0]);
});

test('a later repair keeps what is known of the taps', () => {
  for (const song of [LATE, asVersion1(LATE)]) {
    const nudged = save(
      song,
      addRepair(draftOf(song), { kind: 'shift', by: 10 }),
    );
    assert.equal(joinEightFrom(nudged, 0), joinEightFrom(song, 0));
  }
});

test('the steps pass over what was not tapped, and stop at the song’s ends', () => {
  const song = linkSong({
    sections: [['coro', 0, 12]],
    tappedSpans: [
      { startMs: 8520, endMs: 12_480 },
      { startMs: 36_500, endMs: 40_500 },
    ],
  });
  const walk = (eight, step) =>
    eight === null
      ? []
      : [eight, ...walk(stepJoinEight(song, eight, step), step)];
  assert.deepEqual(walk(joinEightFrom(song, 0), 1), [2, 3, 9, 10, 11]);
  assert.deepEqual(walk(joinEightFrom(song, 99), -1), [11, 10, 9, 3, 2]);
});

test('the opening is lined up, whenever the song was started for it', () => {
  for (const song of [LATE, asVersion1(LATE)]) {
    for (const lateMs of [-700, 0, 800]) {
      // The first touch comes as the countdown ends.
      const taps = [100, ...passOver(song, lateMs)];
      const whole = withOpening(song, fitOpening(song, taps));
      assert.ok(!hasGuessedOpening(whole));
      assertJoinsOn(whole, ONES[0]);
    }
  }
});

test('an opening that was tapped on the 5, or given up, is refused', () => {
  assert.throws(() => fitOpening(LATE, passOver(LATE, 1300)), {
    code: 'link.problems.apart',
  });
  assert.throws(() => fitOpening(LATE, ONES.slice(0, 4)), {
    code: 'link.problems.tooFew',
  });
});

test('sections keep their times, or their distance from the first 1', () => {
  const { sections } = linkSong({
    sections: [
      ['intro', 0, 8],
      ['coro', 8, 12],
    ],
  });
  const song = { ...LATE, sections };
  const beatMap = fitOpening(song, passOver(song));
  const startsOf = (options) =>
    withOpening(song, beatMap, options).sections.map((each) => each.startCount);
  assert.deepEqual(startsOf(), [0, 4]);
  assert.deepEqual(startsOf({ keepsEights: true }), [0, 8]);
  assert.equal(sectionInDoubt(song, beatMap).name, 'coro');
});

test('any second pass gives a valid map, or says what to do', () => {
  const touches = fc.array(fc.nat(36_000), { maxLength: 12 });
  fc.assert(
    fc.property(fc.subarray(passOver(LATE)), touches, (ones, strays) => {
      const taps = [...ones, ...strays].sort((a, b) => a - b);
      try {
        v.assert(MapSchema, withOpening(LATE, fitOpening(LATE, taps)));
      } catch (error) {
        if (!(error instanceof Problem)) throw error;
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('taps on any beats settle a countdown, but random ones do not', () => {
  const { beatMap } = LATE;
  const taps = [90, 91, 92, 94, 95, 96, 98, 101].map(
    (beat, index) => timeOfBeat(beatMap, beat) + 130 + (index % 2 ? 25 : -25),
  );
  assert.equal(settlePulse(beatMap, taps.slice(1)), null);
  assert.ok(Math.abs(settlePulse(beatMap, taps) - 130) < 3);
  const uneven = range(8).map((tap) => 40_000 + tap * 470);
  assert.equal(settlePulse(beatMap, uneven), null);
});

test('a section that starts before the first tap is not offered to join on', () => {
  const first = joinEightFrom(LATE, 0);
  const sections = [0, first - 1, first + 2].map((startCount) => ({
    startCount,
    endCount: startCount + 1,
  }));
  assert.deepEqual(joinableSections({ ...LATE, sections }), [sections[2]]);
});
