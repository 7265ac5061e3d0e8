import { fireEvent, screen } from '@testing-library/react-native';
import { steadyBeatMap } from '@unocho/core/beats';
import { clicksFor, fileSong } from '../../test/support/songs';
import { fakeAudio } from './testing/fakeAudio';
import { appFiles, disk, moveContainer } from './testing/fakeFileSystem';
import { offerFile } from './testing/fakePicker';
import { launch, press, relaunch, tap, wait } from './testing/launch';

// A beat is 500 ms, and the 1s are at 1 s, 5 s and 9 s.
const [bytes] = Object.values(
  clicksFor(
    fileSong({ beatMap: steadyBeatMap(120, 1000), durationMs: 14_000 }),
  ),
);

const chooseSong = async () => {
  await press('Library', 'tab');
  fireEvent.press(screen.getAllByRole('button', { name: /^Add a song/ })[0]);
  // A wav, as a chat app hands it over: misnamed, of no type and of no size.
  offerFile({
    name: 'Orquesta - 100% Son.mp3',
    mimeType: 'application/octet-stream',
    bytes,
  });
  await press(/Choose a file/);
  await screen.findByDisplayValue('100% Son');
};

const playUntil = (ms) => wait(ms - fakeAudio.audible()[0].positionMs);

test('a song is added, marked, mapped, and counted after an update', async () => {
  await relaunch();
  await press('Get started');
  await chooseSong();
  await press('Save and mark the beats');

  await screen.findByRole('button', { name: 'Pause' });
  await wait(100);
  for (let ms = 1000; ms < 5000; ms += 500) {
    await playUntil(ms);
    tap('Tap every beat');
  }
  await playUntil(5000);
  tap('This is 1');
  await press('Save');

  await press('Edit map');
  await press('Add section');
  await press('Own name', 'radio');
  fireEvent.changeText(screen.getByLabelText('Section name'), 'moña');
  await press('Save map');
  await screen.findByRole('button', { name: /^Count from moña/ });

  screen.unmount();
  moveContainer('file:///app-2');
  await relaunch();
  await press('Library', 'tab');
  await press(/100% Son/);
  await press('Count along');
  await wait(300);
  for (const [ms, count] of [
    [1250, '1'],
    [3250, '5'],
    [5250, '1'],
  ]) {
    await playUntil(ms);
    expect(screen.getByLabelText('Count')).toHaveTextContent(count);
  }
  // On the section's card, and on its loop chip.
  expect(screen.getAllByText('moña')).toHaveLength(2);
  await press('Back');
  await press('Stop counting');
});

test('a copy that fails halfway leaves no row and no file', async () => {
  await launch();
  await chooseSong();
  disk.roomBytes = bytes.length / 2;
  await press('Save and mark the beats');
  expect(await screen.findByText(/could not be stored/)).toBeOnTheScreen();
  expect(appFiles().filter((path) => !/\.(json|log)$/.test(path))).toEqual([]);

  screen.unmount();
  await relaunch();
  await press('Library', 'tab');
  await screen.findByText('Calle Ocho');
  expect(screen.queryByText('100% Son')).toBeNull();
});
