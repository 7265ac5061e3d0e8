import { create } from 'zustand';
import { askBeforeClosing } from '../device/closing';

/** The stores whose last save failed, and why any data was set aside. */
export const useStorageHealth = create(() => ({ unsaved: [], fault: null }));

let stopAsking;

export const noteSave = (name, isSaved) => {
  const unsaved = useStorageHealth
    .getState()
    .unsaved.filter((each) => each !== name)
    .concat(isSaved ? [] : name);
  useStorageHealth.setState({ unsaved });
  stopAsking?.();
  stopAsking = unsaved.length ? askBeforeClosing() : undefined;
};
