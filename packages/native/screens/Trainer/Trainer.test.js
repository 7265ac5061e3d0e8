import { act, screen } from '@testing-library/react-native';
import { planRound } from '@unocho/core/training';
import { clicksFor, fileSong } from '../../../../test/support/songs';
import { useSessions } from '../../stores/sessions';
import { fakeAudio } from '../../testing/fakeAudio';
import { launch, press, tap, wait } from '../../testing/launch';

const song = fileSong({ durationMs: 20_000 });
const plan = planRound({ mode: 'on1', song });

const tapThroughRound = async (offsetMs) => {
  await wait(1000);
  for (const { ms } of plan.targets) {
    await wait(ms + offsetMs - fakeAudio.audible()[0].positionMs);
    tap('Tap on 1 and 5');
  }
};

test('a call spoils a round, and the next one reaches Progress', async () => {
  await launch({ songs: [song], files: clicksFor(song) });
  await press('Train', 'tab');
  await press('Open the Tap Trainer');
  await press('A song', 'radio');
  await press(/Son del Puerto/);
  await press('Start');
  await tapThroughRound(0);
  act(() => fakeAudio.interrupt());
  await wait(500);
  expect(screen.getByText(/The music was interrupted/)).toBeOnTheScreen();
  expect(useSessions.getState().sessions).toEqual([]);

  await wait(1000);
  await press('Go again');
  await tapThroughRound(-20);
  await wait(4000);
  expect(screen.getByText('Steady, and a little early.')).toBeOnTheScreen();

  await wait(1000);
  await press('Done');
  await wait(1000);
  await press('Back');
  await press('Progress', 'tab');
  expect(await screen.findByText('1-day streak')).toBeOnTheScreen();
  expect(screen.getByLabelText('Oldest first: 90')).toBeOnTheScreen();
});
