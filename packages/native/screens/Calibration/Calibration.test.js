import { screen } from '@testing-library/react-native';
import {
  LISTENING_CLICKS,
  TAPPED_CLICKS,
  timeOfClick,
} from '@unocho/core/calibration';
import { readLatencyMs } from '../../stores/profile';
import { fakeAudio } from '../../testing/fakeAudio';
import { launch, press, tap, wait } from '../../testing/launch';

const measure = async (delayOf) => {
  await launch({ profile: { latencyMs: 40 } });
  await press('Settings', 'tab');
  await press(/^Latency calibration/);
  await press('Measure by tapping');
  await wait(1000);
  for (let index = 0; index < TAPPED_CLICKS; index++) {
    const ms = timeOfClick(LISTENING_CLICKS + index) + delayOf(index);
    await wait(ms - fakeAudio.audible()[0].positionMs);
    tap('Tap on each high click');
  }
  await wait(2000);
};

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
