import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { keepAwake } from '../device/keepAwake';

/** Keeps the display on while this screen is in front. */
export const useAwake = () => {
  const holder = useId();
  useFocusEffect(useCallback(() => keepAwake(holder), [holder]));
};
