import { screen } from '@testing-library/react-native';
import { dirname } from 'node:path';
import { standInCatalogue } from '../../../../dev/catalogue/standInCatalogue';
import { provideServices } from '../../services';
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
