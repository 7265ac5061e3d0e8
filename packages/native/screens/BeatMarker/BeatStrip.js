import { beatsBetween } from '@unocho/core/beats';
import { pageAtTime, pageSpan } from '@unocho/core/marking';
import { tallBars } from '@unocho/core/waveform';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Waveform } from '../../components/song/Waveform';
import { useFrameValue } from '../../hooks/useFrameValue';
import { themedStyles, useTheme } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';
import { SeekableSpan } from './SeekableSpan';

const BARS = 110;
const NUMBERS_HEIGHT = 24;

const useStyles = themedStyles(({ colors }) => ({
  card: { paddingHorizontal: 0, paddingVertical: 10, overflow: 'hidden' },
  wave: { marginTop: NUMBERS_HEIGHT },
  beat: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 24,
    marginLeft: -12,
    alignItems: 'center',
  },
  number: { height: NUMBERS_HEIGHT, flexShrink: 0 },
  line: { flex: 1, width: 2, opacity: 0.8, backgroundColor: colors.padEdge },
  five: { backgroundColor: colors.accent },
  one: { width: 3, opacity: 1, backgroundColor: colors.accent },
  playhead: { top: NUMBERS_HEIGHT },
}));

const BeatLine = ({ count, percent }) => {
  const styles = useStyles();
  const emphasis = { 1: styles.one, 5: styles.five }[count];
  return (
    <View style={[styles.beat, { left: `${percent}%` }]}>
      <AppText
        variant={emphasis ? 'label' : 'note'}
        tone={emphasis ? 'accent' : 'note'}
        allowFontScaling={false}
        style={styles.number}>
        {count}
      </AppText>
      <View style={[styles.line, emphasis]} />
    </View>
  );
};

/** The waveform under numbered beat lines, turned like a page every eight. */
export const BeatStrip = ({ height, ...parts }) => {
  const t = useTranslator();
  const styles = useStyles();
  const { colors } = useTheme();
  const { beatMap, analysis } = parts.marking;
  const { player, isPlaying } = parts.playback;
  const page = useFrameValue(
    () => pageAtTime(beatMap, player.heardAt()),
    isPlaying,
  );
  const { fromMs, toMs } = pageSpan(beatMap, page);
  return (
    <Card style={styles.card}>
      <SeekableSpan
        {...parts}
        label={t('marker.check.strip')}
        span={{ fromMs, toMs }}
        playheadStyle={styles.playhead}>
        <View aria-hidden>
          <View style={styles.wave}>
            <Waveform
              bars={tallBars(analysis.peaks, fromMs, toMs, BARS)}
              color={colors.faint}
              height={height}
            />
          </View>
          {beatsBetween(beatMap, fromMs, toMs).map(({ ms, count }, index) => (
            <BeatLine
              key={index}
              count={count}
              percent={((ms - fromMs) / (toMs - fromMs)) * 100}
            />
          ))}
        </View>
      </SeekableSpan>
    </Card>
  );
};
