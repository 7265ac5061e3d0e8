import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { dropQuestion } from '../stores/dialogs';
import { dropRetryOffer } from '../stores/sharing/sheets';

const styles = StyleSheet.create({
  frame: { flex: 1, ...Platform.select({ web: { contain: 'strict' } }) },
  // Unlike `display: none`, it keeps the layout. A list whose rows had no
  // height would draw them all.
  covered: Platform.select({ web: { contentVisibility: 'hidden' } }),
});

// A question belongs to the screen that asked it.
const dropQuestionsOnLeaving = () => () => {
  dropQuestion();
  dropRetryOffer();
};

export const RouteFrame = ({ children }) => {
  useFocusEffect(dropQuestionsOnLeaving);
  return (
    <View style={[styles.frame, !useIsFocused() && styles.covered]}>
      {children}
    </View>
  );
};
