import { fireEvent, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { clicksFor, fileSong, linkSong } from '../../test/support/songs';
import { disk } from './testing/fakeFileSystem';
import { launch, press, relaunch, wait } from './testing/launch';

test('onboarding is asked for once', async () => {
  await relaunch();
  await press('Bachata', 'checkbox');
  await press(/Improver/, 'radio');
  await press('Get started');
  await screen.findByRole('tab', { name: 'Home' });
  screen.unmount();

  await relaunch();
  await press('Settings', 'tab');
  expect(await screen.findByText('Improver · Salsa, Bachata')).toBeVisible();
});

test('a link that no app opens says to play the song manually', async () => {
  openURL.mockRejectedValueOnce(new Error('No activity found'));
  await launch({ songs: [linkSong()] });
  await press('Library', 'tab');
  await press(/Son del Puerto/);
  await press('Open in Spotify');
  expect(
    await screen.findByText(/Play “Son del Puerto” manually/),
  ).toBeVisible();
});

test('"Delete all my data" leaves no file', async () => {
  const song = fileSong({ durationMs: 2000 });
  await launch({ songs: [song], files: clicksFor(song) });
  await press('Settings', 'tab');
  await press('Delete all my data');
  await press('Delete everything');
  await screen.findByRole('button', { name: 'Get started' });
  expect([...disk.files.keys()]).toEqual([]);
});

test('every screen under Settings opens and closes', async () => {
  await launch();
  await press('Settings', 'tab');
  for (const row of [/^Level/, /^Store/, /^Latency calibration/, /^About/]) {
    await press(row);
    await wait(1000);
    await press(/^(Back|Close)$/);
    await wait(1000);
  }
  expect(screen.getByRole('heading', { name: 'Settings' })).toBeVisible();
});

test('a double tap does not carry on into the question that it brought up', async () => {
  await launch();
  await press('Settings', 'tab');
  for (const [name, timestamp] of [
    ['Delete all my data', 1000],
    ['Delete everything', 1450],
  ]) {
    const control = await screen.findByRole('button', { name });
    const nativeEvent = { timestamp, pageX: 200, pageY: 500 };
    fireEvent.press(control, { nativeEvent });
  }
  expect(screen.getByRole('button', { name: 'Cancel' })).toBeOnTheScreen();
});
