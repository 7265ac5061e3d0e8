import { screen } from '@testing-library/react-native';
import { mixWav } from '@unocho/core/audio';
import {
  LISTENING_CLICKS,
  TAPPED_CLICKS,
  timeOfClick,
} from '@unocho/core/calibration';
import { range } from '@unocho/core/numbers';
import { planFor, trainerWith } from '../../../../test/support/rounds';
import { readLatencyMs } from '../../stores/profile';
import { launch, press, tapOnMusic, wait } from '../../testing/launch';

// Jest bundles no files, so every instrument is half a minute of silence.
const mockSilence = mixWav([], 30_000);
jest.mock('../../device/assets', () => ({
  readAssetBytes: async () => mockSilence,
}));

const tapClicks = async (delayOf) => {
  await press('Measure by tapping');
  await wait(1000);
  await tapOnMusic(
    'Tap on each high click',
    range(TAPPED_CLICKS).map(
      (index) => timeOfClick(LISTENING_CLICKS + index) + delayOf(index),
    ),
  );
  await wait(2000);
};

const measure = async (delayOf) => {
  await launch({ profile: { latencyMs: 40 } });
  await press('Settings', 'tab');
  await press(/^Latency calibration/);
  await tapClicks(delayOf);
};

test("Bluetooth's 300 ms is noticed, measured, and then taken off every tap", async () => {
  const trainer = trainerWith({ bpm: 160 });
  const tapRoundLate = async () => {
    await wait(1000);
    await tapOnMusic(
      /^Tap on/,
      planFor(trainer).targets.map(({ ms }) => ms + 300),
    );
    await wait(4000);
  };
  await launch({ stores: { trainer } });
  await press('Train', 'tab');
  await press('Open the Tap Trainer');
  await press('Start');
  await tapRoundLate();
  expect(screen.getByLabelText('0% right beat')).toBeOnTheScreen();

  await press('Calibrate');
  await tapClicks(() => 300);
  await press('Done');
  expect(readLatencyMs()).toBe(300);

  await press('Go again');
  await tapRoundLate();
  expect(screen.getByLabelText('100% right beat')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Calibrate' })).toBeNull();
});

test('an unsteady run changes nothing, and the delay can be set by hand', async () => {
  await measure((index) => (index % 4) * 130);
  expect(screen.getByText(/too uneven to trust/)).toBeOnTheScreen();
  expect(readLatencyMs()).toBe(40);
  await press('300 ms', 'radio');
  expect(readLatencyMs()).toBe(300);
  expect(screen.queryByText(/has not changed/)).toBeNull();
});

test('early taps are not called a delay, and the sentence follows a change', async () => {
  await measure(() => -60);
  expect(screen.getByText(/^You tap about 60 ms ahead/)).toBeOnTheScreen();
  await press('150 ms', 'radio');
  expect(screen.getByText(/^Your delay is 150 ms/)).toBeOnTheScreen();
});
