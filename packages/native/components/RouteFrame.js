import { useIsFocused } from '@react-navigation/native';
import { createContext, use } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SCREENS_SLIDE } from '../device/motion';
import { useAFrameLate } from '../hooks/useAFrameLate';

const styles = StyleSheet.create({
  frame: { flex: 1, ...Platform.select({ web: { contain: 'strict' } }) },
  // Unlike `display: none`, it keeps the layout. A list whose rows had no
  // height would draw them all.
  covered: Platform.select({ web: { contentVisibility: 'hidden' } }),
});

const HasOpened = createContext(true);

/** False for the frame that starts a slide: `Screen` draws only its header. */
export const useHasOpened = () => use(HasOpened);

export const RouteFrame = ({ children }) => (
  <View style={[styles.frame, !useIsFocused() && styles.covered]}>
    <HasOpened value={useAFrameLate(true, !SCREENS_SLIDE)}>
      {children}
    </HasOpened>
  </View>
);
