import { useIsFocused } from '@react-navigation/native';
import { createContext, use } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useIsPainted } from '../hooks/useIsPainted';

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // Unlike `display: none`, it keeps the layout. A list whose rows had no
  // height would draw them all.
  covered: Platform.select({ web: { contentVisibility: 'hidden' } }),
});

const HasOpened = createContext(true);

/** False for a route's first frame, in which `Screen` draws only its header. */
export const useHasOpened = () => use(HasOpened);

export const RouteFrame = ({ children }) => (
  <View style={[styles.frame, !useIsFocused() && styles.covered]}>
    <HasOpened value={useIsPainted()}>{children}</HasOpened>
  </View>
);
