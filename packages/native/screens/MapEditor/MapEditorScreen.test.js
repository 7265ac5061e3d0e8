import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { clicksFor, fileSong, linkSong } from '../../../../test/support/songs';
import { ownSongById } from '../../stores/songs';
import { emptyDisk } from '../../testing/fakeFileSystem';
import { offerFile } from '../../testing/fakePicker';
import { launch, press, tap, wait } from '../../testing/launch';

jest.mock('@unocho/core/listening', () => ({
  *suggestSections() {
    yield 1;
    return [
      { name: 'intro', startCount: 0, endCount: 1 },
      { name: 'coro', startCount: 1, endCount: 3 },
    ];
  },
}));

const openSong = async (song) => {
  await launch({ songs: [song], files: song.fileUri ? clicksFor(song) : {} });
  await press('Library', 'tab');
  await press(/Son del Puerto/);
};

const saveMap = async () => {
  await press('Save map');
  return ownSongById('son')
    .sections.map((each) => `${each.name} ${each.startCount}-${each.endCount}`)
    .join(', ');
};

test('a map made in one listen reaches another phone', async () => {
  await openSong(fileSong({ durationMs: 12_000 }));
  await press('Edit map');
  await press('Play');
  await wait(4000);
  await press('New section from here');
  await press('mambo', 'radio');
  await press('Save map');
  await press('Share map');
  await press('Share the file');
  const [uri] = shareAsync.mock.lastCall;
  const bytes = await new File(uri).bytes();
  screen.unmount();
  await wait(0);
  emptyDisk();

  await launch();
  await press('Library', 'tab');
  offerFile({ name: 'DOC-0001', bytes });
  await press('Import maps');
  expect(
    await screen.findByLabelText(/^Count from mambo, .*, 0:04$/),
  ).toBeOnTheScreen();
  expect(screen.getByText('Choose the audio')).toBeOnTheScreen();
});

test.each([
  ['file', fileSong({ durationMs: 39_500 })],
  ['link', linkSong()],
])(
  'a %s that plays in the dock is cut where it is heard',
  async (kind, song) => {
    await openSong(song);
    await press('Count along');
    if (kind === 'link') tap(/tap when you hear the 1/);
    await wait(8000);
    await press('Back');
    await press('Edit map');
    await wait(8000);
    await press('New section from here');
    await wait(16_000);
    await press('New section from here');
    // A file's last eight is cut short by its end.
    await wait(6500);
    const end = kind === 'file' ? 'End · 0:39' : 'End · 0:40';
    expect(screen.getByText(end)).toBeOnTheScreen();
    expect(await saveMap()).toBe('intro 0-4, cuerpo 4-8, coro 8-10');
  },
);

test('a link that was saved partway is mapped on, up to where it is stopped', async () => {
  await openSong(linkSong({ sections: [['intro', 0, 1]] }));
  await press('Edit map');
  tap('Start');
  await wait(8000);
  await press('New section from here');
  await wait(4000);
  await press('New section from here');
  await press('Delete section');
  await press(/\+1 eight/);
  await wait(8000);
  tap('Stop');
  expect(screen.getByText(/Start on the 1 at 0:24/)).toBeOnTheScreen();
  expect(await saveMap()).toBe('intro 0-2, cuerpo 2-6');
});

test('declining suggestions keeps own sections, and those that were renamed', async () => {
  await openSong(fileSong({ durationMs: 12_000, sections: [['solo', 1, 2]] }));
  await press('Edit map');
  await press('Suggest sections');
  await screen.findByText(/^2 sections are suggestions/);
  await press('mambo', 'radio');
  await press('No thanks');
  expect(await saveMap()).toBe('mambo 0-1, solo 1-2');
});
