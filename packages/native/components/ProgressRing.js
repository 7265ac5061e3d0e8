import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTheme } from '../hooks/useTheme';
import { progressProps } from './ProgressBar';

// Even at the start, a little of the ring shows that something is under way.
const LEAST_SHARE = 0.03;

const styles = StyleSheet.create({
  centre: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});

/** A ring filled to `share`, from 0 to 1, around its children. */
export const ProgressRing = ({ label, share, size, children }) => {
  const { colors } = useTheme();
  const strokeWidth = Math.max(3, size / 14);
  const r = (size - strokeWidth) / 2;
  const ring = { cx: size / 2, cy: size / 2, r, strokeWidth, fill: 'none' };
  const length = 2 * Math.PI * r;
  return (
    <View
      {...progressProps(label, share)}
      style={[styles.centre, { width: size, height: size }]}>
      <View aria-hidden style={styles.fromTop}>
        <Svg width={size} height={size}>
          <Circle {...ring} stroke={colors.line} />
          <Circle
            {...ring}
            stroke={colors.accent}
            strokeLinecap="round"
            strokeDasharray={[Math.max(LEAST_SHARE, share) * length, length]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
};
