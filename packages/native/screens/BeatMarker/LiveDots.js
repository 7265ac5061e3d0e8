import { positionAt } from '@unocho/core/beats';
import { CountDots } from '../../components/CountDots';
import { useFrameValue } from '../../hooks/useFrameValue';
import { useTranslator } from '../../hooks/useTranslator';

export const LiveDots = ({ player: { track, isPlaying }, marking }) => {
  const t = useTranslator();
  const count = useFrameValue(
    () => positionAt({ beatMap: marking.beatMap }, track.heardAt()).count,
    isPlaying,
  );
  return (
    <CountDots count={count} label={t('marker.count', { number: count })} />
  );
};
