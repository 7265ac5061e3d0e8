import { neighboursOf, placeOf } from '@unocho/core/counting';
import { withOneThroughout } from '@unocho/core/marking';
import { fileSong } from '../../../../test/support/songs.js';
import {
  countAlong,
  MAP,
  session,
  wait,
  watchCounts,
} from '../../testing/counting';
import { updateProfile } from '../profile';
import { ownSongById, saveSong } from '../songs';
import * as controls from './controls';
import { leaveCountAlong, openCountAlong } from './session';
import { useCountAlong } from './state';

const log = watchCounts();
const song = fileSong(MAP);
const [, mambo, coro] = song.sections;

// Each value that `read` takes while time passes.
const seenOver = async (ms, read) => {
  const seen = [read(session())];
  const stop = useCountAlong.subscribe((state) => {
    if (read(state) !== seen.at(-1)) seen.push(read(state));
  });
  await wait(ms);
  stop();
  return seen;
};
const eightOf = ({ position }) => position.eight;
const nameOf = (state) => placeOf(state).section?.name ?? placeOf(state).gap;

test('a section returns to its lead-in without losing a count', async () => {
  await countAlong(song, mambo);
  controls.loopSection(mambo);
  expect(await seenOver(20_000, eightOf)).toEqual([4, 5, 3, 4, 5, 3]);
  expect(log.announced.join('')).toBe(`${'12345678'.repeat(5)}1`);
  expect(log.shown).toEqual(log.announced);
});

test.each([
  [2, 300, [5, 4, 5, 4, 5, 4]],
  [4, 300, [5, 2, 3, 4, 5, 2]],
  [4, 3950, [5, 2, 3, 4, 5, 2]],
])(
  'with no sections, the last %i eights loop, asked for %i ms into one',
  async (eights, ms, seen) => {
    await countAlong(fileSong({ ...MAP, sections: [] }));
    controls.seekTo(21_000);
    await wait(ms);
    controls.loopLastEights(eights);
    expect(await seenOver(20_000, eightOf)).toEqual(seen);
  },
);

test.each([0, 150, 300])(
  'with a delay of %i ms, a four-count break loops as 1-2-3-4-1',
  async (latencyMs) => {
    updateProfile({ latencyMs });
    const short = fileSong({
      beatMap: { ...MAP.beatMap, restarts: [36] },
      sections: [['break', 4, 5]],
    });
    await countAlong(short, short.sections[0]);
    controls.loopSection(short.sections[0]);
    const seen = await seenOver(
      8300,
      (state) => `${nameOf(state)} ${state.position.count}`,
    );
    expect(seen.slice(2, 6)).toEqual([
      'break 3',
      'break 4',
      'count.leadIn 1',
      'count.leadIn 2',
    ]);
    expect(log.shown.join('')).toMatch(/^12341234567812341/);
    expect(log.announced).toEqual(log.shown);
  },
);

test('a loop follows Next, and ends with a seek out of it', async () => {
  await countAlong(song, mambo);
  controls.loopSection(mambo);
  controls.goToSection(neighboursOf(session()).next);
  expect([eightOf(session()), session().loop.id]).toEqual([5, coro.id]);
  controls.seekTo(2000);
  expect(session().loop).toBeNull();
});

test.each([
  ['with no loop', () => {}],
  ['while another is looped', () => controls.loopSection(mambo)],
  ['while two eights are looped', () => controls.loopLastEights(2)],
])(
  "a section chosen on the song's page plays after a lead-in, %s",
  async (_, loop) => {
    await countAlong(song, mambo);
    await wait(4000);
    loop();
    leaveCountAlong(song.id);
    openCountAlong(ownSongById(song.id), { via: 'app', section: coro });
    expect(await seenOver(20_000, nameOf)).toEqual(['count.leadIn', 'coro']);
  },
);

test.each([
  ['a section', () => controls.loopSection(mambo), [3, 4, 5]],
  ['two eights', () => controls.loopLastEights(2), [3, 4]],
])(
  'a loop of %s, the speed and the nudge outlast a kept re-sync and an edit',
  async (_, loop, eights) => {
    await countAlong(song, mambo);
    loop();
    session().player.setRate(0.75);
    controls.nudge(2);
    await wait(1000);
    controls.resyncAt(performance.now());
    controls.keepResync(withOneThroughout);
    saveSong({ ...ownSongById(song.id), artist: 'La Banda' });
    expect(new Set(await seenOver(40_000, eightOf))).toEqual(new Set(eights));
    expect(session()).toMatchObject({
      song: { firstBeatMs: 2000, artist: 'La Banda' },
      playback: { rate: 0.75 },
      nudgeMs: 20,
    });
  },
);

test('a loop ends when its section is deleted', async () => {
  await countAlong(song, mambo);
  controls.loopSection(mambo);
  saveSong({ ...song, sections: [coro] });
  expect(await seenOver(9000, eightOf)).toEqual([4, 5, 6]);
  expect(session().loop).toBeNull();
});
