import { screen } from '@testing-library/react-native';
import { mixWav } from '@unocho/core/audio';
import { lessonById, roundOfLesson } from '@unocho/core/learning';
import { planRound } from '@unocho/core/training';
import { fakeAudio } from '../../testing/fakeAudio';
import { launch, press, tapOnMusic, wait } from '../../testing/launch';

// Jest bundles no files, so every instrument is half a minute of silence.
const mockSilence = mixWav([], 30_000);
jest.mock('../../device/assets', () => ({
  readAssetBytes: async () => mockSilence,
}));

const tapFirstLesson = async (bpm) => {
  await wait(1000);
  const { targets } = planRound(roundOfLesson(lessonById('salsa-pulse'), bpm));
  await tapOnMusic(
    'Tap every beat',
    targets.map(({ ms }) => ms - 70),
  );
  await wait(3000);
};

test('a beginner who taps early passes the first lesson, and Home moves on', async () => {
  await launch();
  await press(/Find the pulse/);
  await press('Play: Listen and watch');
  await wait(1000);
  expect(fakeAudio.audible()).toHaveLength(1);

  await press('Skip');
  await press('Start');
  await tapFirstLesson(140);
  expect(screen.getByText('Passed! Lesson 2 is open.')).toBeVisible();

  await wait(1000);
  await press('Done');
  expect(await screen.findByText(/lesson 2 of 12/)).toBeOnTheScreen();
});

test('after two failures a slower try is offered, and passing it counts', async () => {
  const results = [40, 55].map((score) => ({
    lessonId: 'salsa-pulse',
    score,
    passed: false,
    completedAt: '2026-01-01T12:00:00.000Z',
    durationMs: 20_000,
    timingScore: score,
    tallies: {},
  }));
  await launch({ stores: { lessonResults: { results } } });
  await press(/Find the pulse/);
  await press('Skip');
  await press('Try it slower: 112 BPM');
  await tapFirstLesson(112);
  await press('Next lesson');
  expect(await screen.findByText('Listen for the bell')).toBeOnTheScreen();
});
