// Joins the app to the watch preview in another window of the same browser.

const NAME = 'unocho-watch';

const channel = new BroadcastChannel(NAME);

// Until a preview has been opened, the app is on a phone with no watch.
let isPaired = false;

export const previewLink = {
  send: (message) => channel.postMessage(message),
  isReachable: async () => {
    const { held } = await navigator.locks.query();
    const isOpen = held.some(({ name }) => name === NAME);
    isPaired ||= isOpen;
    return isPaired ? isOpen : null;
  },
};

/** The preview's end. Its lock is let go on disconnecting, or on closing. */
export const connectPreview = (receive) => {
  const connection = new AbortController();
  const { signal } = connection;
  const disconnected = new Promise((resolve) =>
    signal.addEventListener('abort', resolve),
  );
  channel.addEventListener('message', ({ data }) => receive(data), { signal });
  navigator.locks.request(NAME, { mode: 'shared' }, () => disconnected);
  return () => connection.abort();
};
