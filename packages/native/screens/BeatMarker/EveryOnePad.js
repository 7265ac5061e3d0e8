import { latestOnes, tapOne } from '@unocho/core/marking';
import { GRADIENTS } from '../../config/theme';
import { useTranslator } from '../../hooks/useTranslator';
import { MusicPad } from './MusicPad';

export const EveryOnePad = (parts) => {
  const t = useTranslator();
  const { draft, lateMs, edit } = parts.marking;
  const count = latestOnes(draft).length;
  return (
    <MusicPad
      {...parts}
      gradient={GRADIENTS.bright}
      title={t('marker.ones.pad')}
      titleVariant="display"
      hint={count ? t('marker.ones.tally', { count }) : t('marker.ones.hint')}
      onTap={(ms) => edit(tapOne, ms - lateMs * parts.playback.rate)}
    />
  );
};
