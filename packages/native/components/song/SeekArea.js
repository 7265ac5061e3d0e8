import { formatTime } from '@unocho/core/songs';
import { View } from 'react-native';
import {
  clamp,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';
import { useAnimatedTime } from '../../hooks/useAnimatedTime';
import { useSecond } from '../../hooks/useSecond';
import { SliderArea } from '../SliderArea';

// In a longer picture a second is a step of a few points, which is smooth enough.
const LONGEST_GLIDE_MS = 60_000;

/**
 * A picture of a song from `fromMs` to `toMs`, with `timeAt` as its clock.
 * `children` is a function of a shared value for a `Playhead`: how far across
 * the song is, or the finger while it drags. A second one is the finger alone.
 *
 * A press or a drag ends in `onSeek(ms)`; without that, it is only a picture.
 * `onDrag(ms)` follows the finger, and ends with null. Arrow keys and screen
 * readers call `onStep` with -1 or 1.
 */
export const SeekArea = ({
  label,
  timeAt,
  isPlaying,
  isDragOnly,
  fromMs = 0,
  toMs,
  onDrag,
  onSeek,
  onStep,
  style,
  children,
}) => {
  const lengthMs = toMs - fromMs;
  const glides = lengthMs < LONGEST_GLIDE_MS;
  const secondMs = useSecond(timeAt, isPlaying);
  const exactMs = useAnimatedTime(timeAt, isPlaying && glides);
  const dragged = useSharedValue(null);
  const share = useDerivedValue(() => {
    const ms = glides ? exactMs.get() : secondMs;
    return dragged.get() ?? clamp((ms - fromMs) / lengthMs, 0, 1);
  });

  if (!onSeek) {
    return (
      <View accessible role="img" aria-label={label} style={style}>
        {children(share, dragged)}
      </View>
    );
  }
  const msOf = (part) => (part === null ? null : fromMs + part * lengthMs);
  return (
    <SliderArea
      label={label}
      min={Math.floor(fromMs / 1000)}
      max={Math.ceil(toMs / 1000)}
      now={Math.floor(clamp(secondMs, fromMs, toMs) / 1000)}
      text={formatTime(secondMs)}
      dragged={dragged}
      isDragOnly={isDragOnly}
      onStep={onStep}
      onDrag={(part) => onDrag?.(msOf(part))}
      onChoose={(part) => onSeek(msOf(part))}
      style={style}>
      {children(share, dragged)}
    </SliderArea>
  );
};
