// Well inside the face's patience, even if one message is lost.
const HEARTBEAT_MS = 800;

/**
 * Makes a listener for counted beats that sends each to the watch, and again
 * while the next is long in coming. It is given null when counting stops.
 */
export const createWatchFeed = (send) => {
  let heartbeat;
  return (counted) => {
    clearInterval(heartbeat);
    if (!counted) return;
    const tell = () =>
      send({ beat: counted.count, section: counted.section, ts: Date.now() });
    tell();
    heartbeat = setInterval(tell, HEARTBEAT_MS);
  };
};

/** `isReachable` is null where no watch is paired. */
export const watchStatusAfter = (status, isReachable) => {
  if (isReachable) return 'connected';
  if (status === 'connected' || status === 'lost') return 'lost';
  return isReachable === null ? 'unavailable' : 'waiting';
};
