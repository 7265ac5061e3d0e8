import { logEntryOf, Problem, trimLog } from '@unocho/core/problems';
import { documents } from './files';
import { withLock } from './lock';

const PATH = 'errors.log';

// The disk may be what is failing, so entries wait here until they are written.
let unwritten = '';

const wholeLog = async () =>
  trimLog(((await documents.readText(PATH)) ?? '') + unwritten);

/** Keeps an error and its causes on this device. Refused input is no error. */
export const logError = (error) => {
  if (error instanceof Problem && !error.cause) return;
  const entry = logEntryOf(error, new Date());
  withLock(PATH, async () => {
    unwritten = trimLog(unwritten + entry);
    await documents.write(PATH, await wholeLog());
    unwritten = '';
  }).catch(() => {});
};

export const readErrorLog = () => withLock(PATH, wholeLog);

export const clearErrorLog = () =>
  withLock(PATH, () => {
    unwritten = '';
    return documents.remove(PATH);
  });
