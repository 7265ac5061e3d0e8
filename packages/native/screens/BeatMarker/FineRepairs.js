import { timeOfBeat } from '@unocho/core/beats';
import { NUDGE_STEP_MS } from '@unocho/core/counting';
import { sum } from '@unocho/core/numbers';
import { formatSigned, formatTime } from '@unocho/core/songs';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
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

export const FineRepairs = ({ song, player, marking }) => {
  const t = useTranslator();
  const { draft, beatMap, repair } = marking;
  const words = (name, values) => ({
    title: t(`marker.fine.${name}.title`),
    note: t(`marker.fine.${name}.note`, values),
  });
  const stepperRow = (kind, size, describe) => {
    const made = draft.repairs.filter((each) => each.kind === kind);
    const stepper = (
      <Stepper
        label={words(kind).title}
        text={describe(sum(made.map(({ by }) => by)))}
        onStep={(step) => repair(kind, { by: step * size })}
        style={STEPPER}
      />
    );
    return <ListRow {...words(kind)} control={stepper} />;
  };
  return (
    <Group title={t('marker.fine.title')}>
      <ListCard>
        {stepperRow('halfBeat', 1, inHalves)}
        {stepperRow('shift', NUDGE_STEP_MS, (ms) =>
          t('count.nudge.value', { ms: formatSigned(ms) }),
        )}
        <ListRow
          {...words('tempo')}
          control={<TempoChips marking={marking} />}
        />
        <ListRow
          {...words('start', { time: formatTime(timeOfBeat(beatMap, 0)) })}
          control={
            <Chip
              label={t('marker.fine.start.action')}
              isDisabled={song.source === 'link' && !player.isPlaying}
              onPress={() => repair('start', { ms: player.track.heardAt() })}
            />
          }
        />
        <ListRow
          title={t('marker.startOver')}
          note={t('marker.fine.startOver')}
          trailing={<Icon as={RotateCcw} tone="accent" size={20} />}
          onPress={marking.clear}
        />
      </ListCard>
    </Group>
  );
};
