/**
 * What the app asks of a watch, and what it hears when it was given none.
 *
 * - `send({ beat, section, ts })` never throws, and never keeps a message back.
 * - `isReachable()` resolves to true or false, or null if there is no watch.
 */
export const NO_WATCH = {
  send: () => {},
  isReachable: async () => null,
};
