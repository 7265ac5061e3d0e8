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

const padForFile = (t, { track, status, isPlaying }) => {
  if (isPlaying) return null;
  return {
    icon: Play,
    hint: t(status === 'loading' ? 'count.loading' : 'marker.pad.paused'),
    isDisabled: status === 'loading' || status === 'failed',
    onTap: track.play,
  };
};

const padForLink = (t, { track, isPlaying }, marking, secondsToGo) => {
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
      onTap: (atMs) => track.startAt(oneMs, atMs),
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
      track.startAt(-COUNTDOWN_MS, atMs);
    },
  };
};

/**
 * A pad that calls `onTap(ms, touchMs)` with the time in the song that was
 * heard. While the song is not playing, it gets it playing instead.
 */
export const MusicPad = ({ song, player, marking, onTap, ...pad }) => {
  const t = useTranslator();
  const isShort = useIsShort();
  const { track, isPlaying } = player;
  const isLink = song.source === 'link';
  const secondsToGo = useFrameValue(
    () => Math.max(0, Math.ceil(-track.heardAt() / 1000)),
    isLink && isPlaying,
  );
  return (
    <TapPad
      {...pad}
      onTap={(atMs) => onTap(track.heardAt(atMs), atMs)}
      {...(isLink
        ? padForLink(t, player, marking, secondsToGo)
        : padForFile(t, player))}
      {...(isShort && COMPACT)}
    />
  );
};
