import { Switch } from '@gluestack-ui/themed';
import { Platform, StyleSheet, View } from 'react-native';
import { useTheme } from '../hooks/useTheme';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

const styles = StyleSheet.create({
  target: { justifyContent: 'center', alignItems: 'center' },
  picture: { pointerEvents: 'none' },
  switch: Platform.select({ web: { width: 48, height: 24 } }),
});

/** A switch in a target for a thumb: the platforms' own are 20 to 31 tall. */
export const Toggle = ({ isOn, onChange, ...props }) => {
  const { colors } = useTheme();
  // Except on iOS, the thumb overhangs its track, and a white one would be lost.
  const [thumb, track] =
    Platform.OS === 'ios'
      ? [colors.onColor, colors.button]
      : [colors.accent, colors.padEdge];
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
      {...props}>
      <View aria-hidden inert style={styles.picture}>
        <Switch
          value={isOn}
          trackColor={{ false: colors.faint, true: track }}
          ios_backgroundColor={colors.faint}
          thumbColor={isOn ? thumb : colors.onColor}
          activeThumbColor={thumb}
          style={styles.switch}
        />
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
