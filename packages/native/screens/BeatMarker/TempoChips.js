import {
  canScale,
  isTapped,
  scaleTempo,
  TEMPO_FACTORS,
  tempoHint,
} from '@unocho/core/marking';
import { Chip } from '../../components/Chip';
import { useTranslator } from '../../hooks/useTranslator';

export const describeTempo = (t, { bpm }) =>
  t('common.bpm', { bpm: bpm.toFixed(1) });

const buttonFor = (t, name, { beatMap, bpm, edit }) => ({
  label: t(`marker.tempo.${name}.label`),
  isDisabled: !beatMap || !canScale(bpm, TEMPO_FACTORS[name]),
  onPress: () => edit(scaleTempo, TEMPO_FACTORS[name]),
});

/** ½× and 2×, as chips or as another kind of button. */
export const TempoChips = ({ marking, as: Button = Chip }) => {
  const t = useTranslator();
  return Object.keys(TEMPO_FACTORS).map((name) => (
    <Button key={name} {...buttonFor(t, name, marking)} />
  ));
};

/** The `text` and `action` for taps at half or twice the dance's tempo, or null. */
export const tempoHintFor = (t, song, marking) => {
  const name = isTapped(marking.draft) && tempoHint(song.dance, marking.bpm);
  if (!name) return null;
  const dance = t(`common.dances.${song.dance}`).toLowerCase();
  return {
    text: t(`marker.tempo.${name}.hint`, { dance }),
    action: buttonFor(t, name, marking),
  };
};
