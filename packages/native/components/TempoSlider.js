import {
  Slider,
  SliderFilledTrack,
  SliderThumb,
  SliderTrack,
} from '@gluestack-ui/themed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { TOUCH } from '../config/theme';
import { themedStyles } from '../hooks/useTheme';
import { useTranslator } from '../hooks/useTranslator';
import { AppText } from './AppText';
import { Card } from './Card';
import { GroupTitle } from './Group';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';

const useStyles = themedStyles(({ colors }) => ({
  card: { paddingBottom: 4 },
  controls: { marginHorizontal: -10 },
  slider: { height: TOUCH },
  track: { backgroundColor: colors.selected },
}));

export const TempoSlider = ({ bpm, minBpm, maxBpm, onChange }) => {
  const t = useTranslator();
  const styles = useStyles();
  const label = t('common.tempo');
  return (
    <Card gap={0} style={styles.card}>
      <Row justify="space-between">
        <GroupTitle>{label}</GroupTitle>
        <AppText variant="strong">{t('common.bpm', { bpm })}</AppText>
      </Row>
      <Row style={styles.controls}>
        <IconButton
          icon={Minus}
          tone="note"
          label={t('common.lower', { label })}
          isDisabled={bpm <= minBpm}
          onPress={() => onChange(bpm - 1)}
        />
        <Column fills>
          <Slider
            size="lg"
            aria-label={label}
            value={bpm}
            minValue={minBpm}
            maxValue={maxBpm}
            onChange={onChange}
            style={styles.slider}>
            <SliderTrack style={styles.track}>
              <SliderFilledTrack />
            </SliderTrack>
            <SliderThumb />
          </Slider>
        </Column>
        <IconButton
          icon={Plus}
          tone="note"
          label={t('common.raise', { label })}
          isDisabled={bpm >= maxBpm}
          onPress={() => onChange(bpm + 1)}
        />
      </Row>
    </Card>
  );
};
