import { timeOfBeat } from '@unocho/core/beats';
import { NUDGE_STEP_MS } from '@unocho/core/counting';
import { sum } from '@unocho/core/numbers';
import { formatSigned, formatTime } from '@unocho/core/songs';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { memo } from 'react';
import { ListCard } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';
import { useTranslator } from '../../hooks/useTranslator';
import { TempoChips } from './TempoChips';

const STEPPER = { minWidth: 148 };

const inHalves = (halves) => {
  const whole = Math.floor(Math.abs(halves) / 2);
  return formatSigned(halves, halves % 2 ? `${whole || ''}½` : whole);
};

const FineRow = ({ name, values, control }) => {
  const t = useTranslator();
  return (
    <ListRow
      title={t(`marker.fine.${name}.title`)}
      note={t(`marker.fine.${name}.note`, values)}
      control={control}
    />
  );
};

const StepperRow = memo(({ kind, size, text, repair }) => {
  const t = useTranslator();
  const stepper = (
    <Stepper
      label={t(`marker.fine.${kind}.title`)}
      text={text}
      onStep={(step) => repair(kind, { by: step * size })}
      style={STEPPER}
    />
  );
  return <FineRow name={kind} control={stepper} />;
});

const StartRow = memo(({ time, player, hasPlace, repair }) => {
  const t = useTranslator();
  const chip = (
    <Chip
      label={t('marker.fine.start.action')}
      isDisabled={!hasPlace}
      onPress={() => repair('start', { ms: player.heardAt() })}
    />
  );
  return <FineRow name="start" values={{ time }} control={chip} />;
});

export const FineRepairs = memo(({ player, hasPlace, marking }) => {
  const t = useTranslator();
  const { draft, beatMap, repair, clear } = marking;
  const totalOf = (kind) =>
    sum(draft.repairs.filter((each) => each.kind === kind).map(({ by }) => by));
  return (
    <Group title={t('marker.fine.title')}>
      <ListCard>
        <StepperRow
          kind="halfBeat"
          size={1}
          text={inHalves(totalOf('halfBeat'))}
          repair={repair}
        />
        <StepperRow
          kind="shift"
          size={NUDGE_STEP_MS}
          text={t('count.nudge.value', { ms: formatSigned(totalOf('shift')) })}
          repair={repair}
        />
        <FineRow name="tempo" control={<TempoChips marking={marking} />} />
        <StartRow
          time={formatTime(timeOfBeat(beatMap, 0))}
          player={player}
          hasPlace={hasPlace}
          repair={repair}
        />
        <ListRow
          title={t('marker.startOver')}
          note={t('marker.fine.startOver')}
          trailing={<Icon as={RotateCcw} tone="accent" size={20} />}
          onPress={clear}
        />
      </ListCard>
    </Group>
  );
});
