import { StyleSheet } from 'react-native';
import { Tween } from '../device/Tween';
import { Touchable } from './Touchable';

// Its first frame is what answers the press, so that frame must show.
const FIRST_OPACITY = 0.5;
const DIMMING_MS = 250;

const styles = StyleSheet.create({
  window: { position: 'absolute', inset: 0, pointerEvents: 'auto' },
  dimming: { backgroundColor: '#17171780' },
  backdrop: { cursor: 'auto' },
});

/** Darkens the app at once, while a sheet or a dialog is still being drawn. */
export const Dimming = () => (
  <Tween
    opacity={FIRST_OPACITY}
    durationMs={DIMMING_MS}
    style={[styles.window, styles.dimming]}
  />
);

/** Takes a press beside a sheet or a dialog. */
export const Backdrop = ({ onPress }) => (
  <Touchable
    role="none"
    aria-hidden
    tabIndex={-1}
    onPress={onPress}
    style={[styles.window, styles.backdrop]}
  />
);
