import { COUNTS } from '@unocho/core/beats';
import { drawingsOf } from '@unocho/core/learning';
import { useMemo } from 'react';
import { useFrameValue } from '../../hooks/useFrameValue';
import { useTranslator } from '../../hooks/useTranslator';
import { AppText } from '../AppText';
import { Column } from '../Layout';
import { StrokeRow } from '../StrokeRow';
import { CountRuler } from './CountRuler';

const BELL_PLAYERS = ['bongo', 'timbales'];

const nameKeyOf = (part, variant) =>
  variant === 'bells' && BELL_PLAYERS.includes(part)
    ? `learn.example.bells.${part}`
    : `band.parts.${part}`;

const LiveRuler = ({ playback: { readPlace, isOn }, ...props }) => (
  <CountRuler
    litCount={useFrameValue(() => readPlace().count, isOn)}
    {...props}
  />
);

/** The eight that is being heard, or at rest the one that matters most. */
export const Pattern = ({ example, playback }) => {
  const t = useTranslator();
  const drawings = useMemo(() => drawingsOf(example), [example]);
  const eight = useFrameValue(() => playback.readPlace().eight, playback.isOn);
  const { rows, variant } =
    drawings[eight] ??
    drawings.find(({ hasBreak }) => hasBreak) ??
    drawings.at(-1);
  const readShare = () => playback.readPlace().share;
  return (
    <Column gap={8}>
      {rows.map(({ part, slots }) => (
        <Column key={part} gap={4}>
          <AppText variant="label">{t(nameKeyOf(part, variant))}</AppText>
          <StrokeRow slots={slots} readShare={playback.isOn && readShare} />
        </Column>
      ))}
      <LiveRuler
        slotsPerBeat={rows.at(-1).slots.length / COUNTS}
        marks={example.marks}
        playback={playback}
      />
    </Column>
  );
};
