import { create } from 'zustand';
import { logError } from '../../device/errorLog';
import { newId } from '../../device/ids';
import { t } from '../profile';

/*
 * A file can arrive on any screen, so sharing has a sheet of its own above them
 * all: `{ kind, title, answer, …props }`, which SharingSheet draws.
 */
export const useSharingSheet = create(() => ({ sheet: null }));

let lastTurn = Promise.resolve();

/** There is one sheet, so work that may need it waits for all earlier work. */
export const inTurn = (work) => (lastTurn = lastTurn.then(work, work));

const closeSheet = () => useSharingSheet.getState().sheet?.answer(null);

/** An offer to choose another file belongs to the screen that opened the picker. */
export const dropRetryOffer = () =>
  useSharingSheet.getState().sheet?.canRetry && closeSheet();

/** Shows a sheet, and resolves to its answer, or to null if it is closed. */
export const ask = (sheet) =>
  new Promise((resolve) => {
    const answer = (value) => {
      useSharingSheet.setState({ sheet: null });
      resolve(value);
    };
    useSharingSheet.setState({ sheet: { ...sheet, id: newId(), answer } });
  });

/**
 * Runs `listen(item, signal)` on each `{ name }` in turn, behind a sheet that
 * shows how far it is. Resolves to the results, or to null once it is closed.
 */
export const listenToEach = async (items, listen) => {
  if (!items.length) return [];
  const stop = new AbortController();
  const names = items.map(({ name }) => name);
  const title = t('sharing.listening.title');
  const closing = ask({ kind: 'listening', title, names, done: 0 }).then(() =>
    stop.abort(),
  );
  const results = [];
  try {
    for (const item of items) {
      // A decode cannot be stopped, and the next picker must not wait for it.
      results.push(await Promise.race([listen(item, stop.signal), closing]));
      if (stop.signal.aborted) return null;
      useSharingSheet.setState(({ sheet }) => ({
        sheet: { ...sheet, done: results.length },
      }));
    }
    return results;
  } finally {
    if (!stop.signal.aborted) closeSheet();
  }
};

/** Runs `work` in turn. If it fails, says why, and with `canRetry` offers it again. */
export const explainingFailure = (title, work, { canRetry } = {}) => {
  const attempt = async () => {
    try {
      await work();
    } catch (error) {
      logError(error);
      if (await ask({ kind: 'failed', title, error, canRetry }))
        await attempt();
    }
  };
  return inTurn(attempt);
};
