import { AppState } from 'react-native';

/** Whether the app is in front, on a screen that is lit. */
export const isAppActive = () =>
  !['background', 'inactive'].includes(AppState.currentState);

/** Calls `listener` as the app leaves and returns, until the result is called. */
export const onAppActiveChange = (listener) => {
  const subscription = AppState.addEventListener('change', () =>
    listener(isAppActive()),
  );
  return () => subscription.remove();
};
