import { COUNTS, isStrongCount } from '@unocho/core/beats';
import { range } from '@unocho/core/numbers';
import { createWatchFace } from '@unocho/core/watch';
import { AppText } from '@unocho/native/components/AppText';
import { Row } from '@unocho/native/components/Layout';
import { PillButton } from '@unocho/native/components/PillButton';
import { buzzForOne } from '@unocho/native/device/haptics';
import { FONT_FILES } from '@unocho/native/fonts';
import { themedStyles, ThemeProvider } from '@unocho/native/hooks/useTheme';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { standInWords } from '../words';
import { connectPreview } from './previewLink';

const BUZZ_SHOWN_MS = 200;

const useStyles = themedStyles(({ colors }) => ({
  page: {
    flex: 1,
    gap: 16,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.page,
  },
  watch: {
    width: 198,
    height: 242,
    padding: 14,
    borderRadius: 52,
    borderWidth: 6,
    borderColor: colors.line,
    backgroundColor: 'black',
    alignItems: 'center',
    justifyContent: 'center',
  },
  buzzing: { borderColor: colors.accent },
  crown: {
    position: 'absolute',
    top: 50,
    right: -14,
    width: 8,
    height: 36,
    borderRadius: 3,
    backgroundColor: colors.faint,
  },
  number: { fontSize: 128, lineHeight: 140 },
  dot: {
    width: 8,
    aspectRatio: 1,
    borderRadius: 6,
    backgroundColor: colors.line,
  },
  strongDot: { width: 12 },
  litDot: { backgroundColor: colors.accent },
}));

const Count = ({ beat, section }) => {
  const styles = useStyles();
  return (
    <>
      <AppText variant="heading" numberOfLines={1}>
        {section ?? '\u00a0'}
      </AppText>
      <AppText
        role="timer"
        variant="display"
        tone={isStrongCount(beat) ? 'accent' : 'text'}
        style={styles.number}>
        {beat}
      </AppText>
      <Row gap={5}>
        {range(COUNTS).map((index) => (
          <View
            key={index}
            style={[
              styles.dot,
              isStrongCount(index + 1) && styles.strongDot,
              index + 1 === beat && styles.litDot,
            ]}
          />
        ))}
      </Row>
    </>
  );
};

const Wrist = () => {
  const styles = useStyles();
  const words = standInWords().watch;
  const [isConnected, setConnected] = useState(true);
  const [message, show] = useState(null);
  const [isBuzzing, setBuzzing] = useState(false);
  const [receive] = useState(() =>
    createWatchFace({
      show,
      buzz: () => {
        buzzForOne();
        setBuzzing(true);
        setTimeout(() => setBuzzing(false), BUZZ_SHOWN_MS);
      },
    }),
  );
  useEffect(
    () => (isConnected ? connectPreview(receive) : undefined),
    [isConnected, receive],
  );

  return (
    <View role="main" style={styles.page}>
      <View style={[styles.watch, isBuzzing && styles.buzzing]}>
        <View style={styles.crown} />
        {message ? (
          <Count {...message} />
        ) : (
          <>
            <AppText role="heading" variant="title">
              {words.paused}
            </AppText>
            <AppText variant="note" tone="note" isCentred>
              {words.hint}
            </AppText>
          </>
        )}
      </View>
      <PillButton
        isSmall
        kind={isConnected ? 'outline' : 'solid'}
        label={isConnected ? words.disconnect : words.connect}
        onPress={() => setConnected(!isConnected)}
      />
    </View>
  );
};

export const WatchPreview = () => {
  useFonts(FONT_FILES);
  return (
    <ThemeProvider mode="dark">
      <Wrist />
    </ThemeProvider>
  );
};
