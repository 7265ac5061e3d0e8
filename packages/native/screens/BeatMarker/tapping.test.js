import { act, screen } from '@testing-library/react-native';
import { mixWav } from '@unocho/core/audio';
import { steadyBeatMap, timeOfBeat } from '@unocho/core/beats';
import { range } from '@unocho/core/numbers';
import { sectionSpan } from '@unocho/core/songs';
import { beatsOffCount } from '../../../../test/support/onCount';
import { clicksFor, fileSong, linkSong } from '../../../../test/support/songs';
import { closeCountAlong } from '../../stores/countAlong/session';
import { useSongs } from '../../stores/songs';
import { launch, press, tap, tapOnMusic, wait } from '../../testing/launch';

jest.mock('../../playback/soundBank', () => require('../../testing/fakeVoice'));

afterEach(() => act(closeCountAlong));

const pressEach = async (...names) => {
  for (const name of names) await press(name);
};

const openMarker = async (song, app) => {
  await launch({ songs: [song], ...app });
  await press('Library', 'tab');
  if (song.beatMap) await pressEach(/Son del Puerto/, 'More', /the beats/);
  else await press('Add map');
};

const save = async () => {
  await press('Save');
  await screen.findByRole('button', { name: 'Count along' });
  return useSongs.getState().songs[0];
};

/** Taps at times in a song that plays elsewhere, and is now at `nowMs`. */
const tapperFrom = (nowMs) => {
  const zeroMs = performance.now() - nowMs;
  const reach = (ms) => wait(zeroMs + ms - performance.now());
  const tapOn = async (name, timesMs) => {
    for (const ms of timesMs) {
      await reach(ms);
      tap(name);
    }
  };
  return { reach, tapOn };
};

test('with no pulse to follow, the tapped line is kept, less the latency', async () => {
  const song = fileSong({ id: 'silent', beatMap: null, durationMs: 20_000 });
  const beats = range(32).map((beat) => 500 + beat * 400);
  const heard = beats.map((ms) => ms + 200);
  await openMarker(song, {
    files: { [song.fileUri]: mixWav([], song.durationMs) },
    profile: { latencyMs: 200 },
  });
  await screen.findByRole('button', { name: 'Pause' });
  await tapOnMusic('Tap every beat', heard.slice(4, 12));
  await tapOnMusic('This is 1', [heard[16]]);
  expect(await screen.findByText(/heard no pulse/)).toBeVisible();
  expect(beatsOffCount((await save()).beatMap, beats)).toEqual([]);
});

test('a no to "Still on 1 at the end?" finds the short phrase in a few listens', async () => {
  const SLIP = 140;
  const beatMap = steadyBeatMap(210, 500);
  const song = fileSong({ id: 'slipping', beatMap, durationMs: 90_000 });
  await openMarker(song, { files: clicksFor(song) });
  await pressEach('Listen: Still on 1 at the end?', 'No');
  for (const [time, answer] of [
    ['0:41', 'No'],
    ['0:20', 'Yes'],
    ['0:29', 'Yes'],
    ['0:34', 'Yes'],
  ]) {
    expect(await screen.findByText(`And here, at ${time}?`)).toBeVisible();
    await press(answer);
  }
  expect(screen.getByText(/It slips between 0:34 and 0:48/)).toBeVisible();
  await tapOnMusic('This is 1', [timeOfBeat(beatMap, SLIP)]);
  expect(await screen.findByText(/starts again at 0:40/)).toBeVisible();
  expect((await save()).beatMap).toEqual({ ...beatMap, restarts: [SLIP] });
});

test('marking again on 1-3-5-7 offers 2×, and three sections stay on their music', async () => {
  const music = steadyBeatMap(180, 500);
  const song = fileSong({
    id: 'halved',
    beatMap: steadyBeatMap(90, timeOfBeat(music, 8)),
    sections: [
      ['intro', 0, 2],
      ['cuerpo', 2, 5],
      ['coro', 6, 9],
    ],
  });
  await openMarker(song, { files: clicksFor({ ...song, beatMap: music }) });
  await pressEach('Something is off', /Too much to mend/, 'Play');
  const oddCounts = range(9).map((index) => timeOfBeat(music, 16 + index * 2));
  await tapOnMusic('Tap every beat', oddCounts.slice(0, 8));
  await tapOnMusic('This is 1', oddCounts.slice(8));
  expect(await screen.findByText(/^90\.0/)).toBeVisible();
  expect(await screen.findByText(/That is slow for salsa/)).toBeVisible();
  await press('2×');

  const marked = await save();
  const secondsOf = (each) =>
    each.sections
      .flatMap((section) => Object.values(sectionSpan(each, section)))
      .map((ms) => Math.floor(ms / 1000));
  expect(marked.bpm).toBe(180);
  expect(secondsOf(marked)).toEqual(secondsOf(song));
});

test('a saved link song is joined on its first 1, and repaired from there', async () => {
  const saved = steadyBeatMap(200, 9000);
  await openMarker(linkSong({ beatMap: saved }));
  const { tapOn } = tapperFrom(8000);
  await tapOn('Tap on the first 1', [9000]);
  await pressEach('Something is off', /The beats wander off the music/);
  await tapOn(
    'Tap every 1',
    [16, 24, 28, 36, 44].map((beat) => timeOfBeat(saved, beat)),
  );
  const { firstBeatMs, beatMap } = await save();
  expect(beatMap.restarts).toEqual([28]);
  expect(Math.abs(firstBeatMs - 9000)).toBeLessThan(10);
});

test('a link that is marked from 0:21 counts right in Count-Along', async () => {
  // The band is speeding up, and cuts one eight short.
  const beats = range(61).map((beat) => 21_400 + beat * (300 - beat * 0.12));
  const counts = range(61).map(
    (beat) => ((beat < 44 ? beat : beat + 4) % 8) + 1,
  );
  const ones = beats.filter((_, beat) => counts[beat] === 1);
  await openMarker(linkSong({ beatMap: null }));
  const marking = tapperFrom(-3000);
  tap('Start');
  await marking.tapOn('Tap every beat', beats.slice(0, 12));
  await marking.tapOn('This is 1', [ones[2]]);
  await marking.tapOn('Tap every 1', ones.slice(3));
  await save();
  expect(screen.getByRole('button', { name: 'Tap the opening' })).toBeVisible();

  await press('Count along');
  expect(await screen.findByText('The 1 at 0:26')).toBeOnTheScreen();
  const counting = tapperFrom(ones[2]);
  tap(/tap when you hear the 1/);
  const count = await screen.findByLabelText('Count');
  for (let beat = 20; beat < beats.length; beat++) {
    await counting.reach(beats[beat] + 150);
    expect(count).toHaveTextContent(String(counts[beat]));
  }
});
