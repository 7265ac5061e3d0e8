import { ActivityIndicator } from 'react-native';
import { PILL, TOUCH } from '../config/theme';
import { themedStyles, useTheme } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TONES = {
  solid: 'onColor',
  outline: 'text',
  accent: 'accentText',
  tinted: 'accentText',
  white: 'onWhite',
};

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: PILL,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  small: { minHeight: TOUCH, paddingHorizontal: 14 },
  fills: { flex: 1 },
  solid: { backgroundColor: colors.button, borderColor: colors.button },
  outline: { borderColor: colors.line },
  accent: { borderColor: colors.accent },
  tinted: { backgroundColor: colors.selected, borderColor: colors.accent },
  white: { backgroundColor: colors.onColor, borderColor: colors.onColor },
}));

/** `kind` is solid, outline, accent, tinted or white. */
export const PillButton = ({
  label,
  spokenLabel = label,
  kind = 'solid',
  icon,
  isIconFilled,
  isSmall,
  isBusy,
  fills,
  style,
  ...props
}) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const tone = TONES[kind];
  return (
    <Touchable
      label={spokenLabel}
      aria-busy={isBusy}
      style={[
        styles.pill,
        styles[kind],
        isSmall && styles.small,
        fills && styles.fills,
        style,
      ]}
      {...props}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[tone]} />
      ) : (
        icon && <Icon as={icon} tone={tone} size={18} isFilled={isIconFilled} />
      )}
      <AppText variant={isSmall ? 'label' : 'strong'} tone={tone} isCentred>
        {label}
      </AppText>
    </Touchable>
  );
};
