import { SPEED_PERCENTS } from '@unocho/core/counting';
import { joinFacts } from '@unocho/core/songs';
import { AppText } from '../../components/AppText';
import { ChipChoice } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { Stepper } from '../../components/Stepper';
import { useTranslator } from '../../hooks/useTranslator';
import { useCountAlong } from '../../stores/countAlong/state';

const { least, most, step } = SPEED_PERCENTS;
const USUAL_PERCENTS = [least, 75, 100, most];

export const SpeedSheet = ({ percent, onClose }) => {
  const t = useTranslator();
  const song = useCountAlong((session) => session.song);
  const player = useCountAlong((session) => session.player);
  const choose = (chosen) => player.setRate(chosen / 100);
  const labelOf = (value) => t('common.percent', { percent: value });
  const bpm = Math.round((song.bpm * percent) / 100);
  return (
    <Sheet title={t('count.speed.title')} onClose={onClose}>
      <AppText tone="note">{t('count.speed.text')}</AppText>
      <Stepper
        label={t('count.speed.title')}
        text={joinFacts(labelOf(percent), t('common.bpm', { bpm }))}
        canLower={percent > least}
        canRaise={percent < most}
        onStep={(steps) => choose(percent + steps * step)}
      />
      <ChipChoice
        justify="center"
        label={t('count.speed.title')}
        options={USUAL_PERCENTS}
        labelOf={labelOf}
        value={percent}
        onChange={choose}
      />
    </Sheet>
  );
};
