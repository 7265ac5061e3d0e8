import { AppState, Platform } from 'react-native';
import { fakeAudio } from './fakeAudio';

/*
 * What a phone does to an app that is not in front.
 *
 * Android runs no timers or frames (JavaTimerManager.kt), and ends an app that
 * has no foreground service after about three minutes.
 *
 * iOS answers each request for a frame at once (TimerManager.cpp, RCTTiming.mm)
 * and ends an app that keeps asking. It suspends one that plays nothing.
 */

const SUSPENDS_AFTER_MS = 1000;
const SERVICE_NEEDED_AFTER_MS = 3 * 60_000;
const MOST_FRAMES = 100;

const isAndroid = Platform.OS === 'android';
const system = { setTimeout, clearTimeout, setInterval, requestAnimationFrame };
const listeners = new Set();
const heldTimers = new Map();
let framesAsked = 0;
let serviceCheck;

const isLocked = () => AppState.currentState === 'background';

const areTimersStopped = () =>
  isLocked() && (isAndroid || fakeAudio.silentForMs() > SUSPENDS_AFTER_MS);

const scheduleFrame = (action) => {
  if (isAndroid || !isLocked()) return system.requestAnimationFrame(action);
  if (++framesAsked > MOST_FRAMES)
    throw new Error('iOS ended the app for spinning in the background');
  return system.setTimeout(action, 0);
};

const replaceTimer = (setName, clearName, schedule = system[setName]) => {
  const clear = global[clearName];
  const set = (action, ms, ...values) => {
    const run = () => action(...values);
    const id = schedule(
      () => (areTimersStopped() ? heldTimers.set(id, run) : run()),
      ms,
    );
    return id;
  };
  // Testing Library knows fake timers by their properties.
  global[setName] = Object.assign(set, system[setName], {
    outsideApp: system[setName],
  });
  global[clearName] = (id) => {
    heldTimers.delete(id);
    clear(id);
  };
};

replaceTimer('setTimeout', 'clearTimeout');
replaceTimer('setInterval', 'clearInterval');
replaceTimer('requestAnimationFrame', 'cancelAnimationFrame', scheduleFrame);

AppState.currentState = 'active';
AppState.addEventListener.mockImplementation((_, listener) => {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

const setAppState = (state) => {
  AppState.currentState = state;
  [...listeners].forEach((listener) => listener(state));
};

/** Locks the phone, or puts another app in front, which comes to the same. */
export const lockPhone = () => {
  framesAsked = 0;
  setAppState('background');
  serviceCheck = system.setInterval(() => {
    if (isAndroid && !fakeAudio.silentForMs() && !fakeAudio.lockScreen())
      throw new Error('Android ended the app, which has no foreground service');
  }, SERVICE_NEEDED_AFTER_MS);
};

export const unlockPhone = () => {
  system.clearTimeout(serviceCheck);
  setAppState('active');
  for (const [id, run] of heldTimers) {
    heldTimers.delete(id);
    run();
  }
};

afterEach(() => {
  if (isLocked()) unlockPhone();
});
