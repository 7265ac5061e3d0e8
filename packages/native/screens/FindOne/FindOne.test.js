import { act, screen } from '@testing-library/react-native';
import { beatsBetween, steadyBeatMap } from '@unocho/core/beats';
import { planDrop } from '@unocho/core/training';
import { clicksFor, fileSong } from '../../../../test/support/songs';
import { useSessions } from '../../stores/sessions';
import { setLatency } from '../../stores/trainer';
import { fakeAudio } from '../../testing/fakeAudio';
import { launch, press, tap, wait } from '../../testing/launch';

// So short that it has one passage only.
const song = fileSong({
  durationMs: 11_500,
  beatMap: steadyBeatMap(180, 500),
  oneStatus: 'sure',
});
const drop = planDrop([song], [], () => 0.5);

const openDrill = async (app) => {
  await launch({ songs: [song], files: clicksFor(song), ...app });
  await press('Train', 'tab');
  await press(/^Find the 1/);
};

const start = async (app) => {
  await openDrill(app);
  await press('One song', 'radio');
  await press(/^Son del Puerto/);
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  await press('Start anyway');
};

const tapOnes = async (lateMs) => {
  await wait(500);
  const beats = beatsBetween(drop.beatMap, 0, drop.durationMs - 1);
  for (const { ms } of beats.filter(({ count }) => count === 1)) {
    await wait(ms + lateMs - fakeAudio.audible()[0].positionMs);
    tap('Tap on the 1');
  }
  await wait(1000);
};

const savedTallies = () =>
  useSessions.getState().sessions.map(({ tallies }) => tallies.beatOne);

afterEach(() => Math.random.mockRestore?.());

test('drops on unmeasured headphones are judged again once they are measured', async () => {
  await start();
  await tapOnes(0);
  for (let number = 2; number <= 5; number++) {
    await press('Next drop');
    await tapOnes(250);
  }
  expect(screen.getByText('You were just after the 1')).toBeOnTheScreen();
  expect(savedTallies()).toEqual([{ right: 1, total: 1 }]);

  await act(() => setLatency(250));
  expect(screen.getByText('You found the 1')).toBeOnTheScreen();
  // With that delay, the first drop's taps were really on the 8.
  expect(savedTallies()).toEqual([{ right: 4, total: 5 }]);
});

test('a call costs one drop, and not the round', async () => {
  await start();
  await tapOnes(0);
  await press('Next drop');
  await wait(1000);
  const hangUp = fakeAudio.interrupt();
  await wait(500);
  hangUp();
  await wait(500);
  expect(fakeAudio.audible()).toEqual([]);
  await press('Try another drop');
  await tapOnes(0);
  expect(screen.getByText('Drop 2 of 5')).toBeOnTheScreen();
  expect(screen.getByText('You found the 1')).toBeOnTheScreen();
});

test('a song whose file is gone offers to import it again', async () => {
  await start({ files: {} });
  await wait(1000);
  expect(screen.getByRole('button', { name: /import/i })).toBeOnTheScreen();
});

test('a song whose 1 is not confirmed is left out, and leads to its check', async () => {
  await openDrill({ songs: [{ ...song, oneStatus: 'unchecked' }] });
  expect(screen.queryByText('One song')).toBeNull();
  await press(/Its 1 is not confirmed/);
  expect(await screen.findByText('Mark the beats')).toBeOnTheScreen();
});
