import { danceOf } from '@unocho/core/dances';
import { StyleSheet, View } from 'react-native';
import { PILL, tightLine } from '../config/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const styles = StyleSheet.create({
  round: { borderRadius: PILL, alignItems: 'center', justifyContent: 'center' },
});

export const Badge = ({ color, size = 40, children }) => (
  <View
    aria-hidden
    style={[
      styles.round,
      { width: size, height: size, backgroundColor: color },
    ]}>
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
  <Badge color={useTheme().colors[tint]} size={size}>
    <Icon as={icon} tone={tone} size={size / 2} isFilled={isFilled} />
  </Badge>
);

export const DanceBadge = ({ dance, size = 40 }) => (
  <Badge color={danceOf(dance).color} size={size}>
    <AppText
      variant="title"
      tone="onColor"
      allowFontScaling={false}
      style={tightLine(size * 0.42)}>
      {dance[0].toUpperCase()}
    </AppText>
  </Badge>
);
