import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { dropQuestion } from '../stores/dialogs';
import { dropRetryOffer } from '../stores/sharing/sheets';

const styles = StyleSheet.create({
  frame: { flex: 1, ...Platform.select({ web: { contain: 'strict' } }) },
  // Unlike `display: none`, it keeps the layout. A list whose rows had no
  // height would draw them all.
  covered: Platform.select({ web: { contentVisibility: 'hidden' } }),
  // A preloaded list has yet to measure its rows, which is slow when `covered`.
  unopened: Platform.select({ web: { visibility: 'hidden' } }),
});

// A question belongs to the screen that asked it.
const dropQuestionsOnLeaving = () => () => {
  dropQuestion();
  dropRetryOffer();
};

export const RouteFrame = ({ children }) => {
  useFocusEffect(dropQuestionsOnLeaving);
  const isFocused = useIsFocused();
  const [wasOpened, setOpened] = useState(isFocused);
  if (isFocused && !wasOpened) setOpened(true);
  const hidden = wasOpened ? styles.covered : styles.unopened;
  return <View style={[styles.frame, !isFocused && hidden]}>{children}</View>;
};
