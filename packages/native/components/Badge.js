import { Badge } from '@gluestack-ui/themed';
import { danceOf } from '@unocho/core/dances';
import { StyleSheet, View } from 'react-native';
import { PILL, tightLine } from '../config/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

// Not in gluestack's theme, which the screen after a crash has to do without.
const styles = StyleSheet.create({
  disc: { borderRadius: PILL, alignItems: 'center', justifyContent: 'center' },
});

const filled = (size, backgroundColor) => ({
  width: size,
  height: size,
  backgroundColor,
});

/** A badge as a plain view, for a long list's rows and for what changes each beat. */
export const Disc = ({ color, size = 40, children }) => (
  <View aria-hidden style={[styles.disc, filled(size, color)]}>
    {children}
  </View>
);

export const IconBadge = ({
  icon,
  tone = 'accent',
  tint = 'selected',
  size = 40,
  isFilled,
}) => (
  <Badge
    aria-hidden
    style={[styles.disc, filled(size, useTheme().colors[tint])]}>
    <Icon as={icon} tone={tone} size={size / 2} isFilled={isFilled} />
  </Badge>
);

export const DanceBadge = ({ dance, size = 40 }) => (
  <Disc color={danceOf(dance).color} size={size}>
    <AppText
      variant="title"
      tone="onColor"
      allowFontScaling={false}
      style={tightLine(size * 0.42)}>
      {dance[0].toUpperCase()}
    </AppText>
  </Disc>
);
