import { useTranslator } from '../../hooks/useTranslator';
import { Chip } from '../Chip';

/** Moves the count of a song in another app by `eights`, which is -1 or 1. */
export const MoveEightChip = ({ eights, onMove }) => {
  const t = useTranslator();
  const way = eights < 0 ? 'back' : 'on';
  return (
    <Chip
      label={t(`count.move.${way}.short`)}
      spokenLabel={t(`count.move.${way}.label`)}
      onPress={() => onMove(eights)}
    />
  );
};
