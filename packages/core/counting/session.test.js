import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileSong, linkSong } from '../../../test/support/songs.js';
import { positionAt, steadyBeatMap } from '../beats/index.js';
import {
  canDock,
  countOf,
  hasFinished,
  isPractisingAt,
  neighboursOf,
  nextPlaceOf,
  NO_SESSION,
  placeOf,
  sectionToLoop,
  viaOf,
} from './index.js';

// A beat is 500 ms and an eight 4 s, from a first 1 at 9 s.
const MAP = {
  beatMap: steadyBeatMap(120, 9000),
  sections: [
    ['intro', 0, 2],
    ['mambo', 2, 4],
    ['coro', 6, 8],
  ],
};
const song = fileSong(MAP);
const [intro, mambo, coro] = song.sections;
const LINK = { song: linkSong(MAP), via: 'link' };
const MAMBO_LOOP = { loop: { kind: 'section', id: mambo.id } };

const at = (ms, { status = 'playing', ...rest } = {}) => ({
  ...NO_SESSION,
  song,
  via: 'app',
  playback: { status },
  position: positionAt(song, ms),
  ...rest,
});

test('a song is counted by link only if it has no audio to ask for, or by choice', () => {
  assert.equal(viaOf({ source: 'file', fileUri: null }), 'app');
  assert.equal(viaOf({ source: 'catalogue', fileUri: null }), 'link');
  assert.equal(viaOf(song, 'link'), 'link');
});

test('no count shows before the count-in, after the end or once a link is stopped', () => {
  assert.equal(countOf(at(5000)), 1);
  assert.equal(countOf(at(10_000, { status: 'paused' })), 3);
  assert.equal(countOf(at(4900)), null);
  assert.equal(countOf(at(10_000, { status: 'ended' })), null);
  assert.equal(countOf(at(10_000, { ...LINK, status: 'paused' })), null);
});

test('a paused file docks, but a stopped link or an ended song does not', () => {
  assert.ok(canDock(at(0, { status: 'paused' })) && canDock(at(0, LINK)));
  assert.ok(!canDock(at(0, { ...LINK, status: 'paused' })));
  assert.ok(!canDock(at(0, { status: 'ended' })));
});

test('a looped song is not finished when its file ends', () => {
  assert.ok(hasFinished(at(0, { status: 'ended' })));
  assert.ok(!hasFinished(at(0, { status: 'ended', ...MAMBO_LOOP })));
});

test('past its map, a link is practice only while its count is on screen', () => {
  assert.ok(isPractisingAt(at(0, LINK), 60_000));
  assert.ok(!isPractisingAt(at(0, { ...LINK, isDocked: true }), 60_000));
});

test("a section's lead-in belongs to that section, not to the one that plays", () => {
  const looping = at(14_000, MAMBO_LOOP);
  const cued = at(14_000, { leadInEight: 1 });
  assert.equal(sectionToLoop(at(14_000)), intro);
  assert.deepEqual(neighboursOf(looping), { previous: intro, next: coro });
  for (const session of [looping, cued]) {
    assert.equal(sectionToLoop(session), mambo);
    assert.deepEqual(placeOf(session), { gap: 'count.leadIn' });
  }
});

test('what comes next is a section, or the turn of a loop that comes before it', () => {
  assert.deepEqual(nextPlaceOf(at(24_000)), {
    key: 'count.next',
    name: 'coro',
    count: 18,
  });
  assert.deepEqual(nextPlaceOf(at(24_000, MAMBO_LOOP)), {
    key: 'count.loop.again',
    count: 2,
  });
  assert.equal(nextPlaceOf(at(34_000)), null);
});
