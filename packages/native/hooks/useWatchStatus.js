import { useFocusEffect } from '@react-navigation/native';
import { checkWatch, useWatch } from '../stores/watch';

const CHECK_EVERY_MS = 1000;

const keepChecking = () => {
  checkWatch();
  const timer = setInterval(checkWatch, CHECK_EVERY_MS);
  return () => clearInterval(timer);
};

export const useWatchStatus = () => {
  useFocusEffect(keepChecking);
  return useWatch(({ status }) => status);
};
