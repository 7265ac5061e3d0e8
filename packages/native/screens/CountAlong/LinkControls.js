import { eightAtTime } from '@unocho/core/beats';
import Square from 'lucide-react-native/icons/square';
import { Chip, ChipRow } from '../../components/Chip';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Note } from '../../components/Note';
import { MoveEightChip } from '../../components/song/MoveEightChip';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useSongFacts } from '../../hooks/useSongFacts';
import { useTranslator } from '../../hooks/useTranslator';
import {
  moveByBeats,
  moveByEights,
  moveToEight,
} from '../../stores/countAlong/join';
import { useCountAlong } from '../../stores/countAlong/state';
import { AwayNote } from './AwayNote';
import { Timeline } from './Timeline';
import { VoiceChip } from './VoiceChip';

// To bring the count earlier, its clock moves on.
const MoveBeatChip = ({ way }) => {
  const t = useTranslator();
  return (
    <Chip
      label={t(`link.countIn.${way}.short`)}
      spokenLabel={t(`link.countIn.${way}.label`)}
      onPress={() => moveByBeats(way === 'earlier' ? 1 : -1)}
    />
  );
};

/** The controls of a count whose song plays in another app. */
export const LinkControls = () => {
  const t = useTranslator();
  const song = useCountAlong((session) => session.song);
  const player = useCountAlong((session) => session.player);
  const openLink = useOpenLink(song);
  const moveTo = (ms) => moveToEight(eightAtTime(song.beatMap, ms));
  // A countdown finds the right eight but maybe not the beat. A tap, the reverse.
  const isCountedIn = useCountAlong((session) => session.isCountedIn);
  const moveChip = (way, eights) =>
    isCountedIn ? (
      <MoveBeatChip way={way} />
    ) : (
      <MoveEightChip eights={eights} onMove={moveByEights} />
    );

  return (
    <>
      {/* It can lie where the pad was, and a dancer may tap the next 1 too. */}
      <Timeline isDragOnly caption={useSongFacts(song).tempo} onSeek={moveTo} />
      {isCountedIn && <Note isCentred>{t('link.countIn.mayBeOut')}</Note>}
      <Row gap={12} justify="center">
        {moveChip('earlier', -1)}
        <IconButton
          isSolid
          isIconFilled
          size={60}
          icon={Square}
          label={t('count.stop')}
          onPress={player.pause}
        />
        {moveChip('later', 1)}
      </Row>
      <ChipRow justify="center" label={t('count.options')}>
        <VoiceChip />
        {openLink && <Chip {...openLink} />}
      </ChipRow>
      <AwayNote />
    </>
  );
};
