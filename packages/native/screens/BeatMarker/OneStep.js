import { hasOne, latestOnes, markOne, startOnes } from '@unocho/core/marking';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ear from 'lucide-react-native/icons/ear';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { GRADIENTS } from '../../config/theme';
import { useIsShort } from '../../hooks/useIsShort';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslator } from '../../hooks/useTranslator';
import { EveryOnePad } from './EveryOnePad';
import { FollowStatus } from './FollowStatus';
import { LiveDots } from './LiveDots';
import { MusicPad } from './MusicPad';
import { SongPlayer } from './SongPlayer';
import { TempoHint } from './TempoChips';

export const OneStep = ({ song, playback, marking }) => {
  const t = useTranslator();
  const isShort = useIsShort();
  const isNarrow = useIsNarrow();
  const parts = { song, playback, marking };
  const isLink = song.source === 'link';
  const { draft } = marking;
  const move = (by, icon, name) => (
    <PillButton
      fills
      kind="outline"
      isSmall={isShort}
      icon={!isNarrow && icon}
      style={by > 0 && { flexDirection: 'row-reverse' }}
      label={t(`marker.one.${name}`)}
      onPress={() => marking.repair('moveOnes', { by })}
    />
  );
  return (
    <>
      <SongPlayer {...parts} showsTempo />
      {isLink && latestOnes(draft).length ? (
        <>
          <Notice text={t('marker.ones.why')} />
          <EveryOnePad {...parts} />
        </>
      ) : (
        <>
          <Notice icon={Ear} text={t(`marker.cues.${song.dance}`)} />
          <MusicPad
            {...parts}
            gradient={GRADIENTS.bright}
            title={t('marker.one.pad')}
            titleVariant="display"
            hint={t(hasOne(draft) ? 'marker.one.again' : 'marker.one.hint')}
            onTap={(ms) => marking.edit(isLink ? startOnes : markOne, ms)}
          />
        </>
      )}
      <LiveDots {...parts} />
      <Row gap={8}>
        {move(-1, ChevronLeft, 'earlier')}
        {move(1, ChevronRight, 'later')}
      </Row>
      <TempoHint {...parts} hasButton />
      <FollowStatus marking={marking} />
    </>
  );
};
