import { NUDGE_STEP_MS } from '@unocho/core/counting';
import { sum } from '@unocho/core/numbers';
import { formatSigned } from '@unocho/core/songs';
import { Row } from '../../components/Layout';
import { Stepper } from '../../components/Stepper';
import { useTranslator } from '../../hooks/useTranslator';
import { RepairButton } from './RepairButton';
import { TempoChips } from './TempoChips';

// The controls that move the beats themselves.

const inHalves = (halves) => {
  const whole = Math.floor(Math.abs(halves) / 2);
  return formatSigned(halves, halves % 2 ? `${whole || ''}½` : whole);
};

const RepairStepper = ({ marking: { draft, repair }, kind, size, format }) => {
  const t = useTranslator();
  const steps = draft.repairs.filter((each) => each.kind === kind);
  return (
    <Stepper
      label={t(`marker.faults.${kind}.cure`)}
      text={format(sum(steps.map(({ by }) => by)))}
      onStep={(step) => repair(kind, { by: step * size })}
    />
  );
};

export const HalfBeat = ({ marking }) => (
  <RepairStepper marking={marking} kind="halfBeat" size={1} format={inHalves} />
);

export const Nudge = ({ marking }) => {
  const t = useTranslator();
  return (
    <RepairStepper
      marking={marking}
      kind="shift"
      size={NUDGE_STEP_MS}
      format={(ms) => t('count.nudge.value', { ms: formatSigned(ms) })}
    />
  );
};

export const Tempo = ({ marking }) => (
  <Row gap={8}>
    <TempoChips marking={marking} as={RepairButton} />
  </Row>
);

export const StartsHere = ({ playback, marking, hasPlace }) => {
  const t = useTranslator();
  return (
    <RepairButton
      fills={false}
      label={t('marker.repairs.start')}
      isDisabled={!hasPlace}
      onPress={() => marking.repair('start', { ms: playback.player.heardAt() })}
    />
  );
};
