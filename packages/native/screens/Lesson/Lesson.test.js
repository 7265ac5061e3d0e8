import { screen } from '@testing-library/react-native';
import { mixWav } from '@unocho/core/audio';
import { lessonById, roundOfLesson } from '@unocho/core/learning';
import { planRound } from '@unocho/core/training';
import { fakeAudio } from '../../testing/fakeAudio';
import { launch, press, tap, wait } from '../../testing/launch';

// Jest bundles no files, so every instrument is half a minute of silence.
const mockSilence = mixWav([], 30_000);
jest.mock('../../device/assets', () => ({
  readAssetBytes: async () => mockSilence,
}));

test('a beginner who taps early passes the first lesson, and Home moves on', async () => {
  await launch();
  await press(/Find the pulse/);
  await press('Play: Listen and watch');
  await wait(1000);
  expect(fakeAudio.audible()).toHaveLength(1);

  await press('Skip');
  await press('Start');
  await wait(1000);
  const { targets } = planRound(roundOfLesson(lessonById('salsa-pulse'), 140));
  for (const { ms } of targets) {
    await wait(ms - 70 - fakeAudio.audible()[0].positionMs);
    tap('Tap every beat');
  }
  await wait(3000);
  expect(screen.getByText('Passed! Lesson 2 is open.')).toBeVisible();

  await wait(1000);
  await press('Done');
  expect(await screen.findByText(/lesson 2 of 12/)).toBeOnTheScreen();
});
