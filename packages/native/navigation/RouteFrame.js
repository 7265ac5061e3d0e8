import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  frame: { flex: 1, ...Platform.select({ web: { contain: 'strict' } }) },
  // Unlike `display: none`, it keeps the layout. A list whose rows had no
  // height would draw them all.
  covered: Platform.select({ web: { contentVisibility: 'hidden' } }),
});

export const RouteFrame = ({ children }) => (
  <View style={[styles.frame, !useIsFocused() && styles.covered]}>
    {children}
  </View>
);
