import { create } from 'zustand';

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
      resolve(isConfirmed);
    };
    useDialogs.setState({ question: { ...question, answer } });
  });

export const showMessage = (text) => useDialogs.setState({ message: { text } });

export const hideMessage = () => useDialogs.setState({ message: null });
