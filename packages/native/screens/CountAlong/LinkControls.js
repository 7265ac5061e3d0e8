import { eightAtTime } from '@unocho/core/beats';
import Square from 'lucide-react-native/icons/square';
import { useCallback } from 'react';
import { Chip, ChipRow } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { MoveEightChip } from '../../components/song/MoveEightChip';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useSongFacts } from '../../hooks/useSongFacts';
import { useTranslator } from '../../hooks/useTranslator';
import { moveByEights, moveToEight } from '../../stores/countAlong/join';
import { useCountAlong } from '../../stores/countAlong/state';
import { AwayNote } from './AwayNote';
import { Timeline } from './Timeline';
import { VoiceChip } from './VoiceChip';

/** The controls of a count whose song plays in another app. */
export const LinkControls = () => {
  const t = useTranslator();
  const song = useCountAlong((session) => session.song);
  const player = useCountAlong((session) => session.player);
  const openLink = useOpenLink(song);
  const moveTo = useCallback(
    (ms) => moveToEight(eightAtTime(song.beatMap, ms)),
    [song.beatMap],
  );

  return (
    <>
      <Timeline caption={useSongFacts(song).tempo} onSeek={moveTo} />
      <Row gap={18} justify="center">
        <MoveEightChip eights={-1} onMove={moveByEights} />
        <IconButton
          isSolid
          isIconFilled
          size={60}
          icon={Square}
          label={t('count.stop')}
          onPress={player.pause}
        />
        <MoveEightChip eights={1} onMove={moveByEights} />
      </Row>
      <ChipRow justify="center" label={t('count.options')}>
        <VoiceChip />
        {openLink && <Chip {...openLink} />}
      </ChipRow>
      <AwayNote />
    </>
  );
};
