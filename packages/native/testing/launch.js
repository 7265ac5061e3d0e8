import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { newProfile } from '@unocho/core/profile';
import { savedCopy } from '../../../test/support/storage';
import { App } from '../App';
import { documents } from '../device/files';
import { fakeAudio } from './fakeAudio';
import { phoneFaultsIn } from './phoneFaults';
import { passTime } from './time';

// Work that waits for a paint begins a frame after its press.
const FRAME_MS = 20;

/** Starts the whole app on a phone that has used it before. */
export const launch = async ({
  profile,
  songs = [],
  stores,
  files = {},
} = {}) => {
  const states = {
    profile: { ...newProfile('en'), id: 'install', ...profile },
    songs: { songs },
    ...stores,
  };
  for (const [name, state] of Object.entries(states)) {
    await documents.write(`${name}.a.json`, savedCopy(state));
  }
  for (const file of Object.entries(files)) await documents.write(...file);
  await relaunch();
};

export const relaunch = async () => {
  render(<App />);
  await wait(0);
  await screen.findAllByRole('heading');
  await wait(FRAME_MS);
};

export const wait = (ms) => act(() => passTime(ms));

/** Presses a control, once its screen has been checked for a phone's faults. */
export const press = async (name, role = 'button') => {
  const control = await screen.findByRole(role, { name });
  expect(phoneFaultsIn(screen.toJSON())).toEqual([]);
  fireEvent.press(control);
  await wait(0);
  await wait(FRAME_MS);
};

/** Touches a timed control, stamped as the phone would stamp it. */
export const tap = (name, timestamp = performance.now()) =>
  fireEvent(screen.getByRole('button', { name }), 'responderStart', {
    nativeEvent: { timestamp },
  });

/** Taps a timed control as the file that is playing reaches each time. */
export const tapOnMusic = async (name, timesMs) => {
  await waitFor(() => expect(fakeAudio.audible()).toHaveLength(1));
  for (const ms of timesMs) {
    await wait(ms - fakeAudio.audible()[0].positionMs);
    tap(name);
  }
};
