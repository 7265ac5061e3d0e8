import { Badge as RoundBadge } from '@gluestack-ui/themed';
import { danceOf } from '@unocho/core/dances';
import { tightLine } from '../config/theme';
import { useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';

export const Badge = ({ color, size = 40, children }) => (
  <RoundBadge
    aria-hidden
    style={{ width: size, height: size, backgroundColor: color }}>
    {children}
  </RoundBadge>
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
