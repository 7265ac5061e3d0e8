import { layoutOf } from '@unocho/core/band';
import { beatAtTime, countOfBeat, COUNTS } from '@unocho/core/beats';
import { drawingsOf } from '@unocho/core/learning';
import { clamp } from '@unocho/core/numbers';
import { memo, useMemo } from 'react';
import { useFrameValue } from '../../hooks/useFrameValue';
import { useTranslator } from '../../hooks/useTranslator';
import { AppText } from '../AppText';
import { Column } from '../Layout';
import { StrokeRow } from '../StrokeRow';
import { CountRuler } from './CountRuler';

const FINEST_SLOTS_PER_BEAT = 4;

const PartRow = memo(({ part, slots, cursor }) => {
  const t = useTranslator();
  return (
    <Column gap={3}>
      <StrokeRow slots={slots} cursor={cursor} />
      <AppText variant="note" tone="note">
        {t(`band.parts.${part}`)}
      </AppText>
    </Column>
  );
});

/** The eight that is being heard, or at rest the one that matters most. */
export const Pattern = ({ example, track, isPlaying }) => {
  const { drawings, beatMap, firstBeat, endBeat } = useMemo(
    () => ({ drawings: drawingsOf(example), ...layoutOf(example) }),
    [example],
  );
  const beat = useFrameValue(() => {
    if (!isPlaying) return null;
    const exact = beatAtTime(beatMap, track.heardAt());
    return Math.floor(exact * FINEST_SLOTS_PER_BEAT) / FINEST_SLOTS_PER_BEAT;
  }, isPlaying);

  const isCounting = isPlaying && firstBeat <= beat && beat < endBeat;
  const { rows } = isPlaying
    ? drawings[
        clamp(
          Math.floor(Math.max(beat, firstBeat) / COUNTS),
          0,
          drawings.length - 1,
        )
      ]
    : (drawings.find(({ hasBreak }) => hasBreak) ?? drawings.at(-1));
  const cursorIn = ({ length }) =>
    isCounting && beat >= 0
      ? Math.floor(((beat % COUNTS) / COUNTS) * length)
      : null;

  return (
    <Column gap={6}>
      <CountRuler
        slotsPerBeat={rows[0].slots.length / COUNTS}
        marks={example.marks}
        litCount={isCounting ? countOfBeat(beatMap, Math.floor(beat)) : null}
      />
      {rows.map(({ part, slots }) => (
        <PartRow
          key={part}
          part={part}
          slots={slots}
          cursor={cursorIn(slots)}
        />
      ))}
    </Column>
  );
};
