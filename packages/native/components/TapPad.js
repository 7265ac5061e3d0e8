import { useFocusEffect } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { buzzForTap } from '../device/haptics';
import { onSpaceBar } from '../device/spaceBar';
import { useSteadyHandler } from '../hooks/useSteadyHandler';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const useStyles = themedStyles(({ colors }) => ({
  pad: {
    flexGrow: 1,
    minHeight: 140,
    padding: 16,
    borderRadius: 28,
    justifyContent: 'center',
  },
  face: {
    position: 'absolute',
    inset: 0,
    borderRadius: 26,
    overflow: 'hidden',
    backgroundColor: colors.dock,
  },
  words: { gap: 4, alignItems: 'center', pointerEvents: 'none' },
  dimmed: { opacity: 0.4 },
  tinted: {
    borderWidth: 2,
    borderColor: colors.padEdge,
    backgroundColor: colors.selected,
  },
}));

/**
 * The large target for tapping in time; on web the space bar taps it too. It
 * is tinted, or filled with the colours of `gradient`.
 */
export const TapPad = ({
  title,
  hint,
  icon,
  gradient,
  titleVariant = 'title',
  onTap,
  buzzes = true,
  isDisabled,
  style,
  children,
}) => {
  const styles = useStyles();
  const tone = gradient ? 'onColor' : 'accentText';
  const tap = useSteadyHandler((atMs) => {
    if (buzzes) buzzForTap();
    onTap(atMs);
  });
  useFocusEffect(
    useCallback(
      () => (isDisabled ? undefined : onSpaceBar(tap)),
      [isDisabled, tap],
    ),
  );

  // The words lie over the button, as a screen reader skips any inside it.
  return (
    <View style={[styles.pad, style]}>
      <Touchable
        label={title}
        // Its title may change between two beats.
        purpose="tap"
        accessibilityHint={hint}
        onTap={tap}
        isDisabled={isDisabled}
        style={[styles.face, !gradient && styles.tinted]}>
        {gradient && (
          <LinearGradient
            colors={gradient}
            start={[0.2, 0]}
            end={[0.8, 1]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
      <View style={[styles.words, isDisabled && styles.dimmed]}>
        {children}
        {icon && <Icon as={icon} tone={tone} size={48} />}
        <AppText aria-hidden variant={titleVariant} tone={tone} isCentred>
          {title}
        </AppText>
        {hint ? (
          <AppText tone={tone} isCentred>
            {hint}
          </AppText>
        ) : null}
      </View>
    </View>
  );
};
