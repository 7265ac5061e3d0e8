import { timeOfBeat } from '@unocho/core/beats';
import { hasOne } from '@unocho/core/marking';
import { formatTime } from '@unocho/core/songs';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { TapPad } from '../../components/TapPad';
import { GRADIENTS } from '../../config/theme';
import { useFrameValue } from '../../hooks/useFrameValue';
import { useIsShort } from '../../hooks/useIsShort';
import { useTranslator } from '../../hooks/useTranslator';

// Time enough to reach the phone's own play button.
const COUNTDOWN_MS = 3000;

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

const padForLink = (t, { player, isPlaying }, marking, secondsToGo) => {
  if (isPlaying && !secondsToGo) return null;
  const look = { gradient: GRADIENTS.deep, icon: null };
  if (isPlaying) {
    return {
      ...look,
      title: String(secondsToGo),
      titleVariant: 'display',
      hint: t('marker.link.countdown'),
      onTap: () => {},
    };
  }
  // A second countdown would miss the first by enough to spoil every repair.
  if (marking.beatMap && hasOne(marking.draft)) {
    const oneMs = timeOfBeat(marking.beatMap, 0);
    return {
      ...look,
      title: t('marker.link.join'),
      titleVariant: 'title',
      hint: t('marker.link.joinHint', { time: formatTime(oneMs) }),
      onTap: (atMs) => player.startAt(oneMs, atMs),
    };
  }
  return {
    gradient: GRADIENTS.bright,
    icon: Timer,
    title: t('marker.link.start'),
    titleVariant: 'display',
    hint: t('marker.link.startHint'),
    onTap: (atMs) => {
      if (marking.draft.taps.length) marking.clear();
      player.startAt(-COUNTDOWN_MS, atMs);
    },
  };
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
  const secondsToGo = useFrameValue(
    () => Math.max(0, Math.ceil(-player.heardAt() / 1000)),
    isLink && isPlaying,
  );
  return (
    <TapPad
      {...pad}
      onTap={(atMs) => onTap(player.tappedAt(atMs), atMs)}
      {...(isLink
        ? padForLink(t, playback, marking, secondsToGo)
        : padForFile(t, playback))}
      {...(isShort && COMPACT)}
    />
  );
};
