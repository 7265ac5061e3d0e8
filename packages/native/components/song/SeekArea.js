import { clamp } from '@unocho/core/numbers';
import { formatTime } from '@unocho/core/songs';
import { useState } from 'react';
import { SliderArea } from '../SliderArea';

/**
 * A picture of a stretch of a song. A press or a drag calls `onSeek(ms)`; arrow
 * keys and screen readers call `onStep` with -1 or 1. `children` is a function
 * of the time under the finger, which is null when there is none.
 */
export const SeekArea = ({
  label,
  ms,
  fromMs = 0,
  toMs,
  onSeek,
  onStep,
  style,
  children,
}) => {
  const [draggedMs, setDraggedMs] = useState(null);
  const timeAt = (share) => fromMs + share * (toMs - fromMs);
  return (
    <SliderArea
      label={label}
      min={Math.floor(fromMs / 1000)}
      max={Math.ceil(toMs / 1000)}
      now={Math.floor(clamp(ms, fromMs, toMs) / 1000)}
      text={formatTime(ms)}
      onStep={onStep}
      onDrag={(share) => setDraggedMs(share === null ? null : timeAt(share))}
      onChoose={(share) => onSeek(timeAt(share))}
      style={style}>
      {children(draggedMs)}
    </SliderArea>
  );
};
