import { screen } from '@testing-library/react-native';
import { clicksFor, fileSong } from '../../../../test/support/songs';
import { ownSongById } from '../../stores/songs';
import { launch, press, tap, wait } from '../../testing/launch';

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
    expect(await screen.findByText(cause)).toHaveTextContent(
      /tempo you tapped/,
    );
    await press('Save');
    await screen.findByRole('button', { name: 'Count along' });
    expect(ownSongById(song.id).bpm).toBe(120);
  },
);
