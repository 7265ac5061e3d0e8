import { positionAt } from '@unocho/core/beats';
import { CountDots } from '../../components/CountDots';
import { useFrameValue } from '../../hooks/useFrameValue';
import { useTranslator } from '../../hooks/useTranslator';

export const LiveDots = ({ playback: { player, isPlaying }, marking }) => {
  const t = useTranslator();
  const count = useFrameValue(
    () => positionAt({ beatMap: marking.beatMap }, player.heardAt()).count,
    isPlaying,
  );
  return (
    <CountDots count={count} label={t('marker.count', { number: count })} />
  );
};
