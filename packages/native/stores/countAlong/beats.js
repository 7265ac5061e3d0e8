const listeners = new Set();

/**
 * Calls `listener` once a beat with `{ count, section }`, where `section` is a
 * name or null, and with null when the counting stops. A beat that is noticed
 * too late is dropped. Returns a function that unsubscribes.
 */
export const onCountedBeat = (listener) => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

export const announceBeat = (beat) =>
  listeners.forEach((listener) => listener(beat));
