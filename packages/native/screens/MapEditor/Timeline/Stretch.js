import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { pxOf } from './viewport';

const CORNER = 8;

const styles = StyleSheet.create({
  stretch: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    overflow: 'hidden',
    borderRadius: CORNER,
  },
  runsOffLeft: {
    borderTopLeftRadius: 0,
    borderBottomLeftRadius: 0,
    borderLeftWidth: 0,
  },
  runsOffRight: {
    borderTopRightRadius: 0,
    borderBottomRightRadius: 0,
    borderRightWidth: 0,
  },
  unseen: { display: 'none' },
});

// Infinite out of view, so that scrolling renders only what it changes.
const edgeInView = (view, ms) => {
  const px = pxOf(view, ms);
  if (px < view.scrollPx) return -Infinity;
  return px > view.scrollPx + view.width ? Infinity : px;
};

/** A box between two times, cut to the view so that its label stays in it. */
export const Stretch = ({ viewport, startMs, endMs, style, children }) => {
  const start = useStore(viewport, (view) => edgeInView(view, startMs));
  const end = useStore(viewport, (view) => edgeInView(view, endMs));
  const isSeen = start < end;
  const left = useStore(
    viewport,
    ({ scrollPx }) => isSeen && Math.max(start + 1, scrollPx),
  );
  const right = useStore(
    viewport,
    ({ scrollPx, width }) => isSeen && Math.min(end - 1, scrollPx + width),
  );

  return (
    <View
      style={[
        styles.stretch,
        style,
        start === -Infinity && styles.runsOffLeft,
        end === Infinity && styles.runsOffRight,
        isSeen ? { left, width: Math.max(1, right - left) } : styles.unseen,
      ]}>
      {children}
    </View>
  );
};
