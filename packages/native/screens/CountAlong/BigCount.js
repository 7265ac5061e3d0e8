import { countOf } from '@unocho/core/counting';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Defs, RadialGradient, Stop } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Pulse } from '../../components/Pulse';
import { RestDot } from '../../components/RestDot';
import { FONTS, ROSE, tightLine } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { useCountAlong } from '../../stores/countAlong/state';

const PULSE_MS = 200;
const PLAIN = { tone: 'note', size: 0.8, glow: 0, pulse: 1.07 };
const EMPHASES = {
  1: { tone: 'onColor', size: 1, glow: 1, pulse: 1.14 },
  5: { tone: 'accent', size: 0.95, glow: 0.55, pulse: 1.12 },
};

const styles = StyleSheet.create({
  stage: { flexGrow: 1, minHeight: 96 },
  centre: {
    position: 'absolute',
    inset: 0,
    gap: 8,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  number: { fontFamily: FONTS.extraBold, includeFontPadding: false },
});

const Glow = ({ size }) => (
  <Svg aria-hidden width={size} height={size} viewBox="0 0 2 2">
    <Defs>
      <RadialGradient id="countGlow">
        <Stop offset="0" stopColor={ROSE[600]} stopOpacity={0.55} />
        <Stop offset="1" stopColor={ROSE[600]} stopOpacity={0} />
      </RadialGradient>
    </Defs>
    <Circle cx={1} cy={1} r={1} fill="url(#countGlow)" />
  </Svg>
);

const Numeral = ({ size }) => {
  const t = useTranslator();
  const { colors } = useTheme();
  const count = useCountAlong(countOf);
  const emphasis = EMPHASES[count] ?? PLAIN;
  const fontSize = Math.round(size * emphasis.size);
  const face = { ...tightLine(fontSize), color: colors[emphasis.tone] };
  return (
    <>
      <View style={[styles.centre, { opacity: emphasis.glow }]}>
        <Glow size={size} />
      </View>
      <View role="timer" aria-label={t('count.label')} style={styles.centre}>
        <Pulse trigger={count} scale={emphasis.pulse} durationMs={PULSE_MS}>
          {count ? (
            <Text allowFontScaling={false} style={[styles.number, face]}>
              {count}
            </Text>
          ) : (
            <RestDot size={size / 8} tone="note" />
          )}
        </Pulse>
      </View>
    </>
  );
};

/** The count, as large as the room that the controls leave it. */
export const BigCount = ({ children }) => {
  const t = useTranslator();
  const [size, setSize] = useState(96);
  const isLoading = useCountAlong(
    ({ playback }) => playback.status === 'loading',
  );
  const fit = ({ nativeEvent: { layout } }) =>
    setSize(Math.max(1, Math.min(layout.height, layout.width * 0.9)));

  return (
    <View style={styles.stage} onLayout={fit}>
      {isLoading ? (
        <View role="status" style={styles.centre}>
          <ActivityIndicator aria-hidden size="large" color={ROSE[400]} />
          <AppText tone="note">{t('count.loading')}</AppText>
        </View>
      ) : (
        <Numeral size={size} />
      )}
      {children}
    </View>
  );
};
