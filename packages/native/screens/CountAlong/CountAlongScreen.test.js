import { screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { clicksFor, fileSong, linkSong } from '../../../../test/support/songs';
import { MAP } from '../../testing/counting';
import { fakeAudio } from '../../testing/fakeAudio';
import { launch, press, tap, wait } from '../../testing/launch';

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
