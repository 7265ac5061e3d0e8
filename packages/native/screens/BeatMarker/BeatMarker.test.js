import { screen } from '@testing-library/react-native';
import { mixWav } from '@unocho/core/audio';
import { clicksFor, fileSong, linkSong } from '../../../../test/support/songs';
import { ownSongById } from '../../stores/songs';
import { fakeAudio } from '../../testing/fakeAudio';
import { launch, press, tap, wait } from '../../testing/launch';

jest.mock('../../playback/soundBank', () => require('../../testing/fakeVoice'));

const markShortWay = async (song, files) => {
  await launch({ songs: [song], files });
  await press('Library', 'tab');
  await press('Add map');
  await screen.findByRole('button', { name: 'Pause' });
  for (const name of [...Array(8).fill('Tap every beat'), 'This is 1']) {
    await wait(500);
    tap(name);
  }
  await wait(0);
};

test('eight taps, "This is 1" and Save mark a song', async () => {
  const song = fileSong({ beatMap: null, durationMs: 12_000 });
  await markShortWay(song, clicksFor(song));
  await press('Check', 'tab');
  expect(await screen.findByText('Still on 1 at the end?')).toBeVisible();
  await press('Save');
  await screen.findByRole('button', { name: 'Count along' });
  expect(ownSongById(song.id).bpm).toBe(120);
});

test.each([
  ['cannot be decoded', 180_000, /couldn.t read the sound/],
  ['is over 12 minutes', 721_000, /over 12 minutes/],
])(
  'a song that %s keeps the tapped tempo, and says so',
  async (_, durationMs, cause) => {
    const song = fileSong({
      id: `song${durationMs}`,
      beatMap: null,
      durationMs,
    });
    await markShortWay(song, { [song.fileUri]: new Uint8Array(64) });
    expect(await screen.findByText(cause)).toBeVisible();
    expect(screen.getByText('The tempo you tapped')).toBeVisible();
    await press('Save');
    await screen.findByRole('button', { name: 'Count along' });
    expect(ownSongById(song.id).bpm).toBe(120);
  },
);

const pressEach = async (...names) => {
  for (const name of names) await press(name);
};

const repair = (noticed, ...presses) =>
  pressEach('Something is off', noticed, ...presses, 'Done');

const openSaved = async (song, row = /The 1 has not been checked/) => {
  await launch({
    songs: [song],
    files: { [song.fileUri]: mixWav([], song.durationMs) },
  });
  await press('Library', 'tab');
  await pressEach(/Son del Puerto/, row);
};

const save = async (...answers) => {
  await pressEach('Save', ...answers);
  await screen.findByRole('button', { name: 'Count along' });
  return ownSongById('son');
};

// The song is silent, and so is every word of the stand-in voice but "one".
const firstSpokenOneMs = async () => {
  await wait(3000);
  const [{ wav }] = fakeAudio.audible();
  const { samples, sampleRate, channelCount } = wav;
  const frame = samples.findIndex(Boolean) / channelCount;
  return Math.round((frame / sampleRate) * 1000);
};

test('Check counts by voice, and the voice follows a repair', async () => {
  await openSaved(fileSong({ durationMs: 20_000 }));
  expect(await firstSpokenOneMs()).toBe(500);
  await repair(/wrong beat/, 'Swap 1 and 5');
  expect(await firstSpokenOneMs()).toBe(2500);
});

test('a saved map opens on Check, and its repairs undo and redo', async () => {
  await openSaved(fileSong({ durationMs: 20_000 }));
  await repair(/on the “and”/, 'Half a beat: more');
  await repair(/wrong beat/, 'Swap 1 and 5');
  await repair(/a bit early or late/, 'Nudge: less');
  await repair(/too fast or too slow/, '½×');
  expect(screen.getByText(/^60.0.BPM$/)).toBeVisible();
  await pressEach('Undo', 'Undo', 'Redo');
  await repair(
    /starts too early/,
    ...Array(3).fill('Next eight'),
    'Starts here',
  );

  const { bpm, firstBeatMs } = await save();
  expect([bpm, firstBeatMs]).toEqual([120, 500 + 250 + 2000 - 10 + 8000]);
});

test('Save asks before a later start costs a section', async () => {
  const sections = [
    ['intro', 0, 2],
    ['coro', 2, 4],
  ];
  await openSaved(fileSong({ durationMs: 20_000, sections }));
  await repair(
    /starts too early/,
    ...Array(3).fill('Next eight'),
    'Starts here',
  );
  await press('Save');
  expect(await screen.findByText(/would be removed: intro\.$/)).toBeVisible();
  await press('Keep working');
  expect(ownSongById('son').sections).toHaveLength(2);
  expect((await save('Save anyway')).sections).toMatchObject([
    { name: 'coro', startCount: 0, endCount: 2 },
  ]);
});

test('a song’s page leads to a doubt, and what sounded right is stored', async () => {
  const doubts = [
    { kind: 'stop', startMs: 9000, endMs: 10_000 },
    { kind: 'tempo', startMs: 15_000, endMs: 16_000 },
  ];
  await openSaved(
    fileSong({ durationMs: 20_000, oneStatus: 'unsure', doubts }),
    'Listen: The band stops at 0:09',
  );
  await screen.findByRole('button', { name: 'Pause' });
  expect(screen.getByText(/^0:0[45]$/)).toBeVisible();
  await pressEach('Swap 1 and 5 from 0:09 on', 'Sounds right');
  await press('The 1 sounds right', 'switch');
  expect(await save()).toMatchObject({
    beatMap: { restarts: [20] },
    oneStatus: 'confirmed',
    doubts: [doubts[1]],
  });
  expect(screen.getByText('The 1 is confirmed by ear')).toBeVisible();
});

test('Check says why Save is off, and "This is 1" on a 1 turns it on', async () => {
  await launch({ songs: [linkSong({ beatMap: null })] });
  await press('Library', 'tab');
  await press('Add map');
  tap('Start');
  await wait(3000);
  for (const name of Array(16).fill('Tap every beat')) {
    await wait(500);
    tap(name);
  }
  const oneMs = performance.now() + 500;
  await press('Check', 'tab');
  expect(screen.getByText('There is no 1 yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  await wait(oneMs - performance.now());
  tap('This is 1');
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});
