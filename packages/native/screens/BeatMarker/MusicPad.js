import {
  COUNTDOWN_MS,
  firstJoinMs,
  hasGuessedOpening,
} from '@unocho/core/joining';
import { hasOne, markedSong } from '@unocho/core/marking';
import { formatTime } from '@unocho/core/songs';
import Play from 'lucide-react-native/icons/play';
import { countdownPad } from '../../components/song/countdownPad';
import { TapPad } from '../../components/TapPad';
import { GRADIENTS } from '../../config/theme';
import { useIsShort } from '../../hooks/useIsShort';
import { useSecond } from '../../hooks/useSecond';
import { useTranslator } from '../../hooks/useTranslator';

const COMPACT = {
  icon: null,
  titleVariant: 'title',
  style: { minHeight: 96, paddingVertical: 8 },
};

const padForFile = (t, { player, status, isPlaying }) => {
  if (isPlaying) return null;
  return {
    icon: Play,
    hint: t(status === 'loading' ? 'count.loading' : 'marker.pad.paused'),
    isDisabled: status === 'loading' || status === 'failed',
    onTap: player.play,
  };
};

const padForLink = (t, { song, playback, marking }, countdownMs) => {
  const { player, isPlaying } = playback;
  if (isPlaying) return countdownPad(t, countdownMs);
  // A second countdown would miss the first by enough to spoil every repair.
  if (marking.beatMap && hasOne(marking.draft)) {
    const marked = markedSong(song, marking);
    const oneMs = firstJoinMs(marked);
    const time = formatTime(oneMs);
    const where = hasGuessedOpening(marked) ? 'atTime' : 'atTop';
    return {
      gradient: GRADIENTS.deep,
      icon: null,
      title: t(`link.rejoin.${where}.pad`, { time }),
      titleVariant: 'title',
      hint: t(`link.rejoin.${where}.hint`, { time }),
      onTap: (atMs) => player.startAt(oneMs, atMs),
    };
  }
  return countdownPad(t, null, (atMs) => {
    if (marking.draft.taps.length) marking.clear();
    player.startAt(-COUNTDOWN_MS, atMs);
  });
};

/**
 * A pad that calls `onTap(ms, touchMs)` with the time in the song that was
 * heard. While the song is not playing, it gets it playing instead.
 */
export const MusicPad = ({ song, playback, marking, onTap, ...pad }) => {
  const t = useTranslator();
  const isShort = useIsShort();
  const { player, isPlaying } = playback;
  const isLink = song.source === 'link';
  const countdownMs = useSecond(
    () => Math.min(0, player.heardAt()),
    isLink && isPlaying,
  );
  return (
    <TapPad
      {...pad}
      onTap={(atMs) => onTap(player.tappedAt(atMs), atMs)}
      {...(isLink
        ? padForLink(t, { song, playback, marking }, countdownMs)
        : padForFile(t, playback))}
      {...(isShort && COMPACT)}
    />
  );
};

/** The pad for pointing out a 1. */
export const OnePad = (props) => {
  const t = useTranslator();
  return (
    <MusicPad
      gradient={GRADIENTS.bright}
      title={t('marker.one.pad')}
      titleVariant="display"
      {...props}
    />
  );
};
