import { Workbox } from 'workbox-window';

export const keepForOffline = () => {
  // Only an export has the worker, and only a secure address may run one.
  if (process.env.NODE_ENV !== 'production' || !navigator.serviceWorker) return;

  let isInUse = false;
  for (const type of ['pointerdown', 'keydown', 'click']) {
    addEventListener(type, () => (isInUse = true), {
      capture: true,
      once: true,
    });
  }

  const worker = new Workbox('/sw.js');
  // A new build never interrupts: once the app is in use, it waits for a reload.
  worker.addEventListener('waiting', () => {
    if (isInUse) return;
    worker.addEventListener('controlling', () => isInUse || location.reload());
    worker.messageSkipWaiting();
  });
  // Where the browser forbids workers, the app still runs online.
  worker.register().catch(() => {});
};
