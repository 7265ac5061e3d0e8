import { memo } from 'react';
import { View } from 'react-native';
import { themedStyles } from '../hooks/useTheme';
import { Row } from './Layout';

const useStyles = themedStyles(({ colors }) => ({
  slot: {
    flex: 1,
    height: 13,
    borderRadius: 3.5,
    backgroundColor: colors.line,
  },
  secondBar: { marginLeft: 5 },
  strong: { backgroundColor: colors.accent },
  soft: { backgroundColor: colors.padEdge },
  cursor: { boxShadow: `0 0 0 1.5px ${colors.text}` },
  off: { opacity: 0.35 },
}));

const Slot = memo(({ stroke, opensBar, hasCursor }) => {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.slot,
        styles[stroke],
        opensBar && styles.secondBar,
        hasCursor && styles.cursor,
      ]}
    />
  );
});

/** An eight of one part: `slots` of 'strong', 'soft' or null. */
export const StrokeRow = memo(({ slots, isOn = true, cursor }) => {
  const styles = useStyles();
  return (
    <Row
      aria-hidden
      gap={slots.length > 16 ? 1 : 2}
      style={!isOn && styles.off}>
      {slots.map((stroke, index) => (
        <Slot
          key={index}
          stroke={stroke}
          opensBar={index === slots.length / 2}
          hasCursor={index === cursor}
        />
      ))}
    </Row>
  );
});
