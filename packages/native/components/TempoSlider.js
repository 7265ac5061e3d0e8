import { clamp } from '@unocho/core/numbers';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { PILL } from '../config/theme';
import { themedStyles } from '../hooks/useTheme';
import { useTranslator } from '../hooks/useTranslator';
import { AppText } from './AppText';
import { Card } from './Card';
import { GroupTitle } from './Group';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { SliderArea } from './SliderArea';

const THUMB = 24;

const useStyles = themedStyles(({ colors }) => ({
  card: { paddingBottom: 4 },
  controls: { marginHorizontal: -10 },
  slider: { flex: 1 },
  track: { height: 6, borderRadius: PILL, backgroundColor: colors.selected },
  filled: { flex: 1, borderRadius: PILL, backgroundColor: colors.accent },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    marginLeft: -THUMB / 2,
    borderRadius: PILL,
    backgroundColor: colors.accent,
  },
}));

// On phones, gluestack's slider is a 6-point target that screen readers miss.
export const TempoSlider = ({ bpm, minBpm, maxBpm, onChange }) => {
  const t = useTranslator();
  const styles = useStyles();
  const label = t('common.tempo');
  const text = t('common.bpm', { bpm });
  const span = maxBpm - minBpm;
  const place = `${((bpm - minBpm) / span) * 100}%`;

  const change = (wanted) => {
    const next = clamp(Math.round(wanted), minBpm, maxBpm);
    if (next !== bpm) onChange(next);
  };
  const slide = (share) => share !== null && change(minBpm + share * span);

  return (
    <Card gap={0} style={styles.card}>
      <Row justify="space-between">
        <GroupTitle>{label}</GroupTitle>
        <AppText variant="strong">{text}</AppText>
      </Row>
      <Row style={styles.controls}>
        <IconButton
          icon={Minus}
          tone="note"
          label={t('common.lower', { label })}
          isDisabled={bpm <= minBpm}
          onPress={() => change(bpm - 1)}
        />
        <SliderArea
          label={label}
          text={text}
          min={minBpm}
          max={maxBpm}
          now={bpm}
          onDrag={slide}
          onChoose={slide}
          onStep={(step) => change(bpm + step)}
          style={styles.slider}>
          <View style={styles.track}>
            <View style={[styles.filled, { width: place }]} />
          </View>
          <View style={[styles.thumb, { left: place }]} />
        </SliderArea>
        <IconButton
          icon={Plus}
          tone="note"
          label={t('common.raise', { label })}
          isDisabled={bpm >= maxBpm}
          onPress={() => change(bpm + 1)}
        />
      </Row>
    </Card>
  );
};
