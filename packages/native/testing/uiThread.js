/*
 * Under jest and on web, a worklet is an ordinary function. A phone instead
 * rebuilds it on the UI thread from its source, with copies of what it captures,
 * and crashes if it calls a function that is no worklet. This does the same.
 */

const copies = new WeakMap();
const originals = new WeakMap();

const copyFields = (object) =>
  Object.fromEntries(
    Object.entries(object).map(([key, field]) => [key, onUiThread(field)]),
  );

const copyFunction = (work) => {
  if (!work.__workletHash) {
    const remote = () => {
      throw new Error(`The UI thread cannot call ${work.name}.`);
    };
    originals.set(remote, work);
    return remote;
  }
  const rebuilt = new Function(`return ${work.__initData.code}`)();
  const scope = { __closure: copyFields(work.__closure) };
  return Object.assign(rebuilt.bind(scope), work);
};

const scheduleOnRN = (work, ...values) => {
  if (!originals.has(work))
    throw new Error(`${work.name} was not made on the JavaScript thread.`);
  queueMicrotask(() => originals.get(work)(...values));
};

// These are worklets on phones, but jest has their web versions.
const isLibrary = (work) =>
  work === scheduleOnRN ||
  ['cancelAnimation', 'withDecay'].some(
    (name) => work === jest.requireActual('react-native-reanimated')[name],
  );

/** A value as the UI thread gets it. */
export const onUiThread = (value) => {
  if (Object(value) !== value || value._isReanimatedSharedValue) return value;
  if (Array.isArray(value)) return value.map(onUiThread);
  if (typeof value !== 'function') return copyFields(value);
  if (isLibrary(value)) return value;
  if (!copies.has(value)) copies.set(value, copyFunction(value));
  return copies.get(value);
};

/** For `jest.mock('react-native-worklets')`. */
export const worklets = () => ({
  ...jest.requireActual('react-native-worklets'),
  scheduleOnRN,
});

/** For `jest.mock('react-native-reanimated')`. */
export const reanimated = () => {
  const actual = jest.requireActual('react-native-reanimated');
  const hooks = [
    'useAnimatedReaction',
    'useAnimatedStyle',
    'useDerivedValue',
    'useFrameCallback',
  ].map((name) => [name, (...values) => actual[name](...onUiThread(values))]);
  return { __esModule: true, ...actual, ...Object.fromEntries(hooks) };
};
