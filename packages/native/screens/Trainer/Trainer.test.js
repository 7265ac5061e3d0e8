import { act, screen } from '@testing-library/react-native';
import { planRound } from '@unocho/core/training';
import { trainerWith } from '../../../../test/support/rounds';
import { clicksFor, fileSong, linkSong } from '../../../../test/support/songs';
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

const openTrainer = async () => {
  await press('Train', 'tab');
  await press('Open the Tap Trainer');
};

const launchWithSong = (files = clicksFor(song)) =>
  launch({
    songs: [song],
    files,
    stores: { trainer: trainerWith({ songId: song.id }) },
  });

const startRound = async (files) => {
  await launchWithSong(files);
  await openTrainer();
  await press('Start');
};

const waitForTheEnd = async () => {
  await wait(plan.endMs + 100 - fakeAudio.audible()[0].positionMs);
  expect(screen.getByText('That’s it')).toBeOnTheScreen();
};

test('a call spoils a round, and the next one reaches Progress', async () => {
  await launch({ songs: [song], files: clicksFor(song) });
  await openTrainer();
  await press('A song', 'radio');
  await press(/Son del Puerto/);
  await press('Start');
  await tapThroughRound(0);
  const hangUp = fakeAudio.interrupt();
  await wait(500);
  hangUp();
  await wait(500);
  expect(fakeAudio.audible()).toEqual([]);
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
  expect(screen.getByText(song.title)).toBeOnTheScreen();
});

test('stopping loses a round only while there are beats left to tap', async () => {
  await startRound();
  await tapThroughRound(0);
  await press('Stop the round');
  expect(screen.getByText(/You stopped before the end/)).toBeOnTheScreen();
  expect([useSessions.getState().sessions, fakeAudio.audible()]).toEqual([
    [],
    [],
  ]);

  for (const end of [
    () => press('Stop the round'),
    () => act(() => fakeAudio.interrupt()),
  ]) {
    await press('Go again');
    await tapThroughRound(0);
    await waitForTheEnd();
    await end();
    await wait(500);
  }
  expect(useSessions.getState().sessions).toMatchObject([
    { score: 100 },
    { score: 100 },
  ]);
});

test('a round has no dock', async () => {
  await launchWithSong();
  await press('Library', 'tab');
  await press(/^Son del Puerto/);
  await press('Count along');
  await wait(1000);
  await press('Back');
  await wait(1000);
  await press('Back');
  await openTrainer();
  expect(
    screen.getByRole('button', { name: 'Stop counting' }),
  ).toBeOnTheScreen();
  await press('Start');
  expect(screen.queryByRole('button', { name: 'Stop counting' })).toBeNull();
});

test('a whole beat off offers a check of the song, and no calibration', async () => {
  await startRound();
  await tapThroughRound(500);
  await wait(4000);
  expect(screen.queryByText('Calibrate')).toBeNull();
  await press('Check this song’s 1');
  expect(await screen.findByText('Mark the beats')).toBeOnTheScreen();
});

test('a song whose file is gone offers to import it again', async () => {
  await startRound({});
  await wait(1000);
  expect(screen.getByRole('button', { name: /import/i })).toBeOnTheScreen();
});

test('a song is trained in silence, from a section, at another speed', async () => {
  const mapped = fileSong({ durationMs: 30_000, sections: [['mambo', 2, 6]] });
  const elsewhere = linkSong({ id: 'link', title: 'Luna de Marzo' });
  await launch({ songs: [mapped, elsewhere], files: clicksFor(mapped) });
  await openTrainer();
  await press('Silent count', 'radio');
  await press('A song', 'radio');
  expect(screen.getByText(/It plays in another app/)).toBeOnTheScreen();
  await press(/Son del Puerto/);
  await press('mambo 0:08', 'radio');
  await press('125%', 'radio');
  await press('Start');
  await wait(1000);
  const round = { mode: 'silent', song: mapped, fromEight: 2, rate: 1.25 };
  for (const { ms } of planRound(round).targets) {
    await wait(ms + 50 - fakeAudio.audible()[0].positionMs / round.rate);
    tap('Tap every beat');
  }
  await wait(3000);
  const [session] = useSessions.getState().sessions;
  expect(session).toMatchObject({
    bpm: 150,
    tallies: { silence: { right: 16, total: 16 } },
  });
  expect(session.meanOffsetMs).toBeCloseTo(50, -0.5);
});
