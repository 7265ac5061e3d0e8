import { act, fireEvent, screen } from '@testing-library/react-native';
import { writeSharedMaps } from '@unocho/core/sharing';
import { Linking } from 'react-native';
import { clicksFor, fileSong, linkSong } from '../../../test/support/songs';
import { openCheck } from '../stores/sharing/changeSource';
import { useSongs } from '../stores/songs';
import { appFiles } from '../testing/fakeFileSystem';
import { openWithApp, shareToApp } from '../testing/fakeSharing';
import { launch, press, relaunch, wait } from '../testing/launch';
import { navigationRef } from './incoming';

const [bytes] = Object.values(clicksFor(fileSong({ durationMs: 2000 })));
const AUDIO = { name: 'Canción 7.wav', bytes };
const MAP = {
  name: 'class.json',
  bytes: Buffer.from(writeSharedMaps([linkSong()])),
};

const songs = () => useSongs.getState().songs;
const leftovers = () => appFiles().filter((path) => !path.includes('unocho/'));

afterEach(() => Linking.getInitialURL.mockResolvedValue(null));

test('a link that launches a new install waits for onboarding, and opens Add Song', async () => {
  shareToApp('Listen to this!', 'https://open.spotify.com/track/abc');
  await relaunch();
  await press('Get started');
  expect(await screen.findByDisplayValue(/track\/abc/)).toBeOnTheScreen();
  expect(screen.getByText(/Spotify/)).toBeOnTheScreen();
});

test('audio that is shared to the open app is added under its name', async () => {
  await launch();
  shareToApp(AUDIO);
  await wait(1000);
  await press('Save and mark the beats');
  await wait(1000);
  expect(songs()).toMatchObject([{ title: 'Canción 7', source: 'file' }]);
  expect(leftovers()).toEqual([]);
});

test('a map that launches the app from a chat is imported', async () => {
  openWithApp(MAP);
  await launch();
  await wait(1000);
  expect(songs()).toMatchObject([{ title: 'Son del Puerto' }]);
  expect(screen.getByRole('button', { name: 'Open in Spotify' })).toBeVisible();
  expect(leftovers()).toEqual([]);
});

test('a file that is neither is refused by name', async () => {
  await launch();
  shareToApp({ name: 'notes.pdf', bytes: Buffer.from('%PDF-1.7 and so on') });
  await wait(1000);
  expect(screen.getByText(/“notes.pdf”/)).toBeOnTheScreen();
  expect(songs()).toEqual([]);
  expect(appFiles().join()).not.toContain('songs/');
  await press('Close');
});

test('a second share waits until the sheet of the first is answered', async () => {
  await launch({ songs: [linkSong({ sections: [['giro', 0, 2]] })] });
  shareToApp(MAP);
  await wait(1000);
  shareToApp({ name: 'notes.pdf', bytes: Buffer.from('%PDF-1.7 and so on') });
  await wait(1000);
  await press(/^Keep both/);
  await wait(1000);
  expect(songs()).toHaveLength(2);
  expect(screen.getByText(/“notes.pdf”/)).toBeOnTheScreen();
  await press('Close');
  expect(leftovers()).toEqual([]);
});

test('a second song gets a form of its own, and the first keeps what was typed', async () => {
  await launch();
  shareToApp(AUDIO);
  await wait(1000);
  fireEvent.changeText(screen.getByLabelText('Title'), 'For Tuesday');
  shareToApp({ name: 'Otra.wav', bytes });
  await wait(1000);
  await press('Save and mark the beats');
  await wait(1000);
  await press('Back');
  await wait(1000);
  expect(screen.getByText(AUDIO.name)).toBeVisible();
  await press('Save and mark the beats');
  await wait(1000);
  expect(songs().map(({ title }) => title)).toEqual(['For Tuesday', 'Otra']);
});

test('a link fills the form that was waiting for it, even when shared twice', async () => {
  await launch();
  act(() => navigationRef.navigate('AddSong'));
  await wait(1000);
  fireEvent.changeText(screen.getByLabelText('Title'), 'For Tuesday');
  for (const text of ['', 'Listen! ']) {
    shareToApp(`${text}https://open.spotify.com/track/abc`);
    await wait(1000);
  }
  expect(navigationRef.getRootState().routes).toHaveLength(2);
  await press('Save and mark the beats');
  await wait(1000);
  expect(songs()).toMatchObject([{ title: 'For Tuesday', source: 'link' }]);
});

test("another song's Check opens above a Beat Marker, not in its place", async () => {
  await launch({ songs: [linkSong({ id: 'a' }), linkSong({ id: 'b' })] });
  for (const id of ['a', 'b']) {
    act(() => openCheck(navigationRef, id));
    await wait(1000);
  }
  const { routes } = navigationRef.getRootState();
  expect(routes.slice(1).map(({ params }) => params.songId)).toEqual([
    'a',
    'b',
  ]);
});
