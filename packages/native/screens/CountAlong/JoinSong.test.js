import { act, screen } from '@testing-library/react-native';
import { linkSong } from '../../../../test/support/songs';
import { closeCountAlong } from '../../stores/countAlong/session';
import { ownSongById } from '../../stores/songs';
import { session } from '../../testing/counting';
import { launch, press, tap, wait } from '../../testing/launch';

// An eight lasts four seconds, and the first begins at 0.5.
const sections = [
  ['applause', 0, 1],
  ['intro', 1, 4],
  ['coro', 4, 6],
];
const TAPPED_LATE = linkSong({
  sections,
  tappedSpans: [{ startMs: 11_000, endMs: 24_000 }],
});

const openJoin = async (song) => {
  const stores = { practice: { msByDay: {}, lastSongId: song.id } };
  await launch({ songs: [song], stores });
  await press('Count along');
  await wait(200);
};

const tapEvery = async (name, gapMs, taps) => {
  for (let left = taps; left > 0; left--) {
    await wait(gapMs);
    tap(name);
  }
};

const place = () => [session().position.eight, session().position.count];
const button = (name) => screen.getByRole('button', { name });

afterEach(() => act(closeCountAlong));

test('the join steps through a section, between the first tapped 1 and the end', async () => {
  await openJoin(TAPPED_LATE);
  expect(screen.getByText('The 1 at 0:12')).toBeOnTheScreen();
  expect(button('Start an eight earlier')).toBeDisabled();
  await press('Start an eight later');
  expect(screen.getByRole('radio', { name: 'coro 0:16' })).toBeChecked();
  await press('Start an eight later');
  expect(button('Start an eight later')).toBeDisabled();

  tap(/tap when you hear the 1/);
  await wait(600);
  expect(place()).toEqual([5, 2]);
  await press(/−1 eight/);
  expect(place()).toEqual([4, 2]);
});

test('Count me in waits for tapped beats, lands on the pulse, and moves by a beat', async () => {
  await openJoin(TAPPED_LATE);
  await press('Count me in');
  tap('Start');
  // The song starts 400 ms late, which is nearer to the next beat.
  await wait(3000 + 400 + 5000);
  expect(screen.getByText(/beats begin at 0:12/)).toBeOnTheScreen();
  await wait(8000);
  await tapEvery('Tap any beats', 500, 8);
  await wait(30);
  expect(screen.getByText(/can land a beat out/)).toBeOnTheScreen();
  expect(place()).toEqual([4, 3]);
  expect(session().player.heardAt()).toBeCloseTo(17_530);
  await press('A beat later');
  expect(place()).toEqual([4, 2]);
});

test('once its opening is tapped, a song is joined on its true first 1', async () => {
  await openJoin(TAPPED_LATE);
  await press('Tap the opening');
  tap('Start');
  await wait(40_000);
  expect(screen.getByText(/Too few 1s/)).toBeOnTheScreen();

  tap('Start');
  await wait(3000 + 300 + 4500);
  tap('Tap the first 1');
  await tapEvery('Tap every 1', 4000, 6);
  await wait(3000);
  expect(screen.getByText('The first 1 is at 0:04')).toBeOnTheScreen();
  expect(screen.getByText(/removes .*: applause\.$/)).toBeOnTheScreen();
  await press('Save');
  expect(ownSongById('son').firstBeatMs).toBe(4500);

  await press('Count along');
  expect(screen.getByRole('radio', { name: 'The top' })).toBeChecked();
  tap(/tap when you hear the 1/);
  await wait(12_100);
  expect(session().position).toMatchObject({
    count: 1,
    section: { name: 'coro' },
  });
});
