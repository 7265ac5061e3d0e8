import useUndo from 'use-undo';

const BY_STEPS = { useCheckpoints: true };

/** A value with undo. `set(value, isNewStep)` edits it; `UndoRedo` takes `history`. */
export const useHistory = (first) => {
  const [{ past, present, future }, { set, undo, redo, canUndo, canRedo }] =
    useUndo(first, BY_STEPS);
  return {
    past,
    present,
    future,
    set,
    history: { undo, redo, canUndo, canRedo },
  };
};
