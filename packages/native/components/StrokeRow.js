import { View } from 'react-native';
import { MOVING } from '../config/motion';
import { useFrameValue } from '../hooks/useFrameValue';
import { themedStyles } from '../hooks/useTheme';
import { Row } from './Layout';

const BAR_GAP = 5;
const CORNER = 3.5;

const useStyles = themedStyles(({ colors }) => ({
  slot: {
    flex: 1,
    height: 13,
    borderRadius: CORNER,
    backgroundColor: colors.line,
  },
  secondBar: { marginLeft: BAR_GAP },
  strong: { backgroundColor: colors.accent },
  soft: { backgroundColor: colors.padEdge },
  off: { opacity: 0.35 },
  run: { position: 'absolute', top: 0, bottom: 0, left: 0 },
  step: { ...MOVING, flex: 1 },
  ring: {
    flex: 1,
    borderRadius: CORNER,
    boxShadow: `0 0 0 1.5px ${colors.text}`,
  },
}));

const gapAmong = (steps) => (steps > 16 ? 1 : 2);

const Slots = ({ slots }) => {
  const styles = useStyles();
  return slots.map((stroke, index) => (
    <View
      key={index}
      style={[
        styles.slot,
        styles[stroke],
        index === slots.length / 2 && styles.secondBar,
      ]}
    />
  ));
};

// It steps by its own width, a slot and a gap, so that no slot is drawn again.
const Cursor = ({ steps, readShare }) => {
  const styles = useStyles();
  const step = useFrameValue(() => {
    const share = readShare();
    return share === null ? null : Math.floor(share * steps);
  });
  if (step === null) return null;
  const gap = gapAmong(steps);
  const transform = [
    { translateX: `${step * 100}%` },
    { translateX: step < steps / 2 ? 0 : BAR_GAP },
  ];
  return (
    <View style={[styles.step, { width: `${100 / steps}%`, transform }]}>
      <View style={[styles.ring, { marginRight: gap }]} />
    </View>
  );
};

/**
 * An eight of one part: `slots` of 'strong', 'soft' or null. With `readShare`,
 * which tells how far through the eight the ear is, a cursor goes along.
 */
export const StrokeRow = ({ slots, isOn = true, readShare }) => {
  const styles = useStyles();
  const gap = gapAmong(slots.length);
  return (
    <Row aria-hidden gap={gap} style={!isOn && styles.off}>
      <Slots slots={slots} />
      {readShare && (
        <View style={[styles.run, { right: BAR_GAP - gap }]}>
          <Cursor steps={slots.length} readShare={readShare} />
        </View>
      )}
    </Row>
  );
};
