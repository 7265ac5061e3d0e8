import { eightAtTime } from '@unocho/core/beats';
import { sameCountIn } from '@unocho/core/counting';
import { formatTime } from '@unocho/core/songs';
import Pointer from 'lucide-react-native/icons/pointer';
import Scissors from 'lucide-react-native/icons/scissors';
import Square from 'lucide-react-native/icons/square';
import { Chip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { Note } from '../../components/Note';
import { PillButton } from '../../components/PillButton';
import { PlayButton } from '../../components/PlayButton';
import { PlayerProblem } from '../../components/song/MissingFile';
import { MoveEightChip } from '../../components/song/MoveEightChip';
import { roomForText } from '../../config/largeText';
import { buzzForTap } from '../../device/haptics';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useTranslator } from '../../hooks/useTranslator';

const ClockButton = ({ isPlaying, join, stop }) => {
  const t = useTranslator();
  const isNarrow = useIsNarrow();
  return (
    <PillButton
      icon={!isNarrow && (isPlaying ? Square : Pointer)}
      isIconFilled={isPlaying}
      label={t(isPlaying ? 'editor.link.stop' : 'editor.link.join')}
      onTap={isPlaying ? stop : join}
      style={{ minWidth: isNarrow ? 84 : 112 }}
    />
  );
};

const LinkHelp = ({ song, playback: { player, isPlaying, cueMs } }) => {
  const t = useTranslator();
  const openLink = useOpenLink(song);
  const moveByEights = (eights) => {
    const ms = player.heardAt();
    const eight = eightAtTime(song.beatMap, ms) + eights;
    if (eight >= 0) player.seek(sameCountIn(song.beatMap, ms, eight));
  };
  const cue = eightAtTime(song.beatMap, cueMs) ? 'cueTime' : 'cueStart';
  return (
    <Row wraps gap={7}>
      <Column style={roomForText(90)}>
        <Note>
          {t(`editor.link.${isPlaying ? 'running' : cue}`, {
            time: formatTime(cueMs),
          })}
        </Note>
      </Column>
      {isPlaying ? (
        <>
          <MoveEightChip eights={-1} onMove={moveByEights} />
          <MoveEightChip eights={1} onMove={moveByEights} />
        </>
      ) : (
        <Chip
          {...openLink}
          label={t('editor.link.open')}
          spokenLabel={openLink.label}
        />
      )}
    </Row>
  );
};

/** Plays the song, or follows it in another app, and cuts it as it goes. */
export const Transport = ({ song, playback, edit }) => {
  const t = useTranslator();
  const isNarrow = useIsNarrow();
  const { player, isLink, isPlaying, problem } = playback;
  const cut = () => {
    buzzForTap();
    edit({ type: 'cut', ms: player.heardAt(), isListening: isPlaying });
  };
  return (
    <>
      <Row gap={10}>
        {isLink ? (
          <ClockButton {...playback} />
        ) : (
          <PlayButton
            size={52}
            isPlaying={isPlaying}
            isDisabled={Boolean(problem)}
            onPress={player.toggle}
          />
        )}
        <PillButton
          fills
          kind="outline"
          icon={!isNarrow && Scissors}
          label={t('editor.cut')}
          onPress={cut}
        />
      </Row>
      {isLink && <LinkHelp song={song} playback={playback} />}
      <PlayerProblem song={song} player={player} problem={problem} />
    </>
  );
};
