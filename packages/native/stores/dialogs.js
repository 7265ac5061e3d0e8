import { describeError } from '@unocho/core/problems';
import { create } from 'zustand';
import { afterPaint } from '../device/afterPaint';
import { logError } from '../device/errorLog';
import { t } from './profile';

export const useDialogs = create(() => ({
  question: null,
  message: null,
  sheets: 0,
}));

/** Counts a sheet as open, until the result is called. */
export const noteSheet = () => {
  const add = (by) =>
    useDialogs.setState(({ sheets }) => ({ sheets: sheets + by }));
  add(1);
  return () => add(-1);
};

export const dropQuestion = () => useDialogs.getState().question?.answer(false);

/**
 * Asks `{ title, text, confirmLabel, cancelLabel }`, and resolves to whether
 * the user confirmed.
 */
export const confirm = (question) =>
  new Promise((resolve) => {
    dropQuestion();
    const answer = (isConfirmed) => {
      useDialogs.setState({ question: null });
      // The dialog is gone before the work that was agreed to begins.
      resolve(isConfirmed && afterPaint().then(() => true));
    };
    useDialogs.setState({ question: { ...question, answer } });
  });

export const showMessage = (text) => useDialogs.setState({ message: { text } });

/** Logs an error, and tells the user what went wrong. */
export const showError = (error) => {
  logError(error);
  showMessage(describeError(t, error));
};

export const hideMessage = () => useDialogs.setState({ message: null });
