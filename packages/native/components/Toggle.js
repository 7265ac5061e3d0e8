import { View } from 'react-native';
import { PILL } from '../config/theme';
import { themedStyles } from '../hooks/useTheme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const useStyles = themedStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  track: {
    width: 46,
    padding: 3,
    borderRadius: PILL,
    backgroundColor: colors.faint,
  },
  on: { alignItems: 'flex-end', backgroundColor: colors.button },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: PILL,
    backgroundColor: colors.onColor,
  },
}));

/** A switch with a target for a thumb; the platforms' own are 20 to 31 tall. */
export const Toggle = ({ isOn, onChange, ...props }) => {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
      {...props}>
      <View style={[styles.track, isOn && styles.on]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
};

export const ToggleRow = ({ title, note, ...toggle }) => (
  <ListRow
    title={title}
    note={note}
    control={<Toggle label={title} {...toggle} />}
  />
);
