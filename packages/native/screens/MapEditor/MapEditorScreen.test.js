import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { clicksFor, fileSong } from '../../../../test/support/songs';
import { emptyDisk } from '../../testing/fakeFileSystem';
import { offerFile } from '../../testing/fakePicker';
import { launch, press, wait } from '../../testing/launch';

test('a map made in one listen reaches another phone', async () => {
  const song = fileSong({ durationMs: 12_000 });
  await launch({ songs: [song], files: clicksFor(song) });
  await press('Library', 'tab');
  await press(/Son del Puerto/);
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
