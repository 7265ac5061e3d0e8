import { latestOnes, tapOne } from '@unocho/core/marking';
import { useTranslator } from '../../hooks/useTranslator';
import { OnePad } from './MusicPad';

export const EveryOnePad = (parts) => {
  const t = useTranslator();
  const { draft, lateMs, edit } = parts.marking;
  const count = latestOnes(draft).length;
  return (
    <OnePad
      {...parts}
      title={t('marker.ones.pad')}
      hint={count ? t('marker.ones.tally', { count }) : t('marker.ones.hint')}
      onTap={(ms) => edit(tapOne, ms - lateMs * parts.playback.rate)}
    />
  );
};
