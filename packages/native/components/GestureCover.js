import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

const styles = StyleSheet.create({
  cover: { position: 'absolute', inset: 0, cursor: 'pointer' },
});

/**
 * Takes a gesture over the whole of its parent. A detector is slow to render,
 * and around the parent it would render whenever the parent's content did.
 */
export const GestureCover = memo(({ onLayout, ...detector }) => (
  <GestureDetector {...detector}>
    <View onLayout={onLayout} style={styles.cover} />
  </GestureDetector>
));
