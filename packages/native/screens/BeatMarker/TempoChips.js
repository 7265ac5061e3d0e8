import {
  canScale,
  hasBeats,
  scaleTempo,
  TEMPO_FACTORS,
  tempoHint,
} from '@unocho/core/marking';
import { Chip } from '../../components/Chip';
import { Notice } from '../../components/Notice';
import { useTranslator } from '../../hooks/useTranslator';

const chipFor = (t, name, { draft, bpm, edit }) => ({
  label: t(`marker.tempo.${name}.label`),
  isDisabled: !hasBeats(draft) || !canScale(bpm, TEMPO_FACTORS[name]),
  onPress: () => edit(scaleTempo, TEMPO_FACTORS[name]),
});

export const TempoChips = ({ marking }) => {
  const t = useTranslator();
  return Object.keys(TEMPO_FACTORS).map((name) => (
    <Chip key={name} {...chipFor(t, name, marking)} />
  ));
};

/** Says when the taps look like half or twice the dance's tempo. */
export const TempoHint = ({ song, marking, hasButton }) => {
  const t = useTranslator();
  const { draft, bpm } = marking;
  const name = !draft.savedMap && hasBeats(draft) && tempoHint(song.dance, bpm);
  if (!name) return null;
  const dance = t(`common.dances.${song.dance}`).toLowerCase();
  return (
    <Notice
      kind="warning"
      text={t(`marker.tempo.${name}.hint`, { dance })}
      action={hasButton && chipFor(t, name, marking)}
    />
  );
};
