import { act, screen } from '@testing-library/react-native';
import { dirname } from 'node:path';
import { standInCatalogue } from '../../../../dev/catalogue/standInCatalogue';
import { linkSong } from '../../../../test/support/songs';
import { provideServices } from '../../services';
import { saveSong } from '../../stores/songs';
import { fakeAudio } from '../../testing/fakeAudio';
import { launch, press, relaunch, wait } from '../../testing/launch';

const CONTENT = dirname(
  require.resolve('@unocho/catalogue/content/manifest.json'),
);

test('a downloaded song counts after a launch with no catalogue', async () => {
  provideServices({ catalogue: standInCatalogue(CONTENT) });
  await launch();
  await press('Library', 'tab');
  await press('Bachata', 'radio');
  await press(/^Cuatro de Más/);
  await press('Download');
  await screen.findByText('On this device');

  screen.unmount();
  provideServices({});
  await relaunch();
  await press('Library', 'tab');
  expect(await screen.findByText(/catalogue is out of reach/)).toBeVisible();
  await press(/^Cuatro de Más/);
  await press('Count along');
  await wait(2000);
  expect(fakeAudio.audible().map(({ uri }) => uri)).toEqual([
    expect.stringMatching(/catalogue\/cuatro-de-mas/),
  ]);
});

test('the library waits unseen behind Home, and opens with what has changed since', async () => {
  await launch({ songs: [linkSong()] });
  const hint = 'Search songs';
  expect(screen.queryByLabelText(hint)).toBeNull();
  expect(screen.getByLabelText(hint, { hidden: true })).toBeOnTheScreen();

  await act(() => saveSong(linkSong({ id: 'new', title: 'Luna de Abril' })));
  await press('Library', 'tab');
  expect(screen.getByRole('button', { name: /^Luna de Abril/ })).toBeVisible();
});
