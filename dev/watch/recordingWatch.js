const MOST_KEPT = 1000;

/** A `WatchLink` stand-in that records what it is sent, and passes it on. */
export const recordingWatch = ({ send, isReachable }) => {
  const messages = [];
  return {
    messages,
    isReachable,
    send: (message) => {
      if (messages.push(message) > MOST_KEPT) messages.shift();
      send?.(message);
    },
  };
};
