import { endsDoublePress } from './doublePress';

/** Pressable's props that call `press(control, isSecondOfDouble)` on release. */
export const onRelease = (press) => ({
  onPress: ({ currentTarget, nativeEvent = {} } = {}) =>
    press(currentTarget, endsDoublePress(nativeEvent)),
});
