import { act, fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { clicksFor, fileSong, linkSong } from '../../../../test/support/songs';
import { seekTo } from '../../stores/countAlong/controls';
import { closeCountAlong } from '../../stores/countAlong/session';
import { MAP } from '../../testing/counting';
import { fakeAudio } from '../../testing/fakeAudio';
import { disk } from '../../testing/fakeFileSystem';
import { launch, press, relaunch, tap, wait } from '../../testing/launch';

jest.mock('../../playback/soundBank', () => require('../../testing/fakeVoice'));

afterEach(() => act(async () => closeCountAlong()));

const countAlongWith = async (song, files) => {
  const stores = { practice: { msByDay: {}, lastSongId: song.id } };
  await launch({ songs: [song], stores, files });
  await press('Count along');
  await wait(200);
};

test('a file song is counted, docked and closed', async () => {
  const song = fileSong(MAP);
  await countAlongWith(song, clicksFor(song));
  await wait(1000);
  await press('Next section');
  await wait(2300);
  expect(screen.getByLabelText('Count')).toHaveTextContent('5');
  expect(screen.getByText('next: coro in 12 counts')).toBeOnTheScreen();

  await press('Back');
  await wait(1000);
  expect(screen.getByText(/^mambo · next: coro in/)).toBeOnTheScreen();
  await press('Stop counting');
  expect(fakeAudio.players).toEqual([]);
});

test('a song paused in the dock opens paused from there, and plays from "Count along"', async () => {
  const song = fileSong(MAP);
  await countAlongWith(song, clicksFor(song));
  await press('Back');
  await press('Pause');
  await press(/^Open .*Son del Puerto/);
  await wait(500);
  expect(fakeAudio.audible()).toEqual([]);

  await press('Back');
  await press('Count along');
  await wait(500);
  expect(fakeAudio.audible()).toHaveLength(1);
});

test('it says "1 count", and names nothing after the last section', async () => {
  const song = fileSong(MAP);
  await countAlongWith(song, clicksFor(song));
  await act(async () => seekTo(24_700));
  expect(screen.getByText('next: coro in 1 count')).toBeOnTheScreen();
  await wait(500);
  expect(screen.queryByText(/next:/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Next section' })).toBeDisabled();
  await press('Loop section: coro', 'radio');
  expect(screen.getByText('again in 48 counts')).toBeOnTheScreen();
});

test('"Your map has the new 1" shows only once it is saved', async () => {
  const keepNewOne = async () => {
    await wait(1800);
    tap('Re-sync on the 1');
    await press('Keep');
    await press(/For the whole song/);
    await wait(500);
    return screen.queryByText('Your map has the new 1.');
  };
  const song = fileSong(MAP);
  await countAlongWith(song, clicksFor(song));
  disk.roomBytes = 0;
  expect(await keepNewOne()).toBeNull();
  disk.roomBytes = Infinity;
  expect(await keepNewOne()).toBeOnTheScreen();
});

test('a new beginner has the voice on, and each dance keeps its own pattern', async () => {
  const chosen = () =>
    ['All eight', '1-2-3 5-6-7'].map((name) =>
      screen
        .getAllByRole('radio', { name })
        .map(
          ({ props }) =>
            props['aria-checked'] ?? props.accessibilityState.checked,
        ),
    );
  await relaunch();
  await press('Bachata', 'checkbox');
  await press('Get started');
  await press('Settings', 'tab');
  expect(screen.getByRole('switch', { name: 'Count out loud' })).toBeChecked();
  fireEvent.press(screen.getAllByRole('radio', { name: '1-2-3 5-6-7' })[0]);
  expect(chosen()).toEqual([
    [false, true],
    [true, false],
  ]);
});

test('a link that nothing opens is played by hand, and counted from a tap', async () => {
  await countAlongWith(linkSong(MAP));
  openURL.mockRejectedValueOnce(new Error('No app'));
  await press('Open in Spotify');
  expect(await screen.findByText(/manually/)).toBeOnTheScreen();

  tap(/tap when you hear the 1/);
  await wait(1200);
  expect(screen.getByLabelText('Count')).toHaveTextContent('3');
  await press('Stop counting');
});

test('with Keep playing, the screen follows three songs untouched', async () => {
  const songs = ['Uno', 'Dos', 'Tres'].map((title) =>
    fileSong({ id: title, title, dance: 'bachata', durationMs: 6000 }),
  );
  await launch({
    songs,
    files: Object.assign(...songs.map(clicksFor)),
    profile: { keepPlaying: true },
    stores: { practice: { msByDay: {}, lastSongId: 'Uno' } },
  });
  await press('Count along');
  for (const { title } of songs) {
    await wait(3000);
    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(fakeAudio.audible()).toMatchObject([
      { uri: expect.stringContaining(title) },
    ]);
    await wait(5000);
    expect(screen.getByText(/Up next, in \d/)).toBeOnTheScreen();
    await wait(3000);
  }
});
