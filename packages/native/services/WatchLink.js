/**
 * What the app asks of a watch, and what it hears when it was given none.
 * `send` takes `{ beat, section, ts }`.
 */
export const NO_WATCH = {
  send: () => {},
  isReachable: () => false,
};
