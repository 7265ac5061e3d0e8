import { MAX_BPM, MIN_BPM } from '@unocho/core/beats';
import { addTap, FEWEST_TAPS, isTapped } from '@unocho/core/marking';
import { describeError } from '@unocho/core/problems';
import { joinFacts } from '@unocho/core/songs';
import Pointer from 'lucide-react-native/icons/pointer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip, ChipRow } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { Note } from '../../components/Note';
import { tightLine } from '../../config/theme';
import { useIsShort } from '../../hooks/useIsShort';
import { useSpoken } from '../../hooks/useSpoken';
import { useTranslator } from '../../hooks/useTranslator';
import { readLatencyMs } from '../../stores/profile';
import { HearingCard } from './HearingCard';
import { MusicPad } from './MusicPad';
import { SongPlayer } from './SongPlayer';
import { TempoChips, tempoHintFor } from './TempoChips';

const styles = StyleSheet.create({
  figure: { alignItems: 'baseline' },
  digits: { fontVariant: ['tabular-nums'] },
  large: tightLine(64, 72),
  small: tightLine(38, 40),
});

const describeTaps = (t, { draft, isSteady }) => {
  const { savedMap, proposal, taps, nextTaps } = draft;
  const tally = (run) => ({ taps: run.length, fewest: FEWEST_TAPS });
  if (nextTaps.length > 1) return t('marker.tap.again', tally(nextTaps));
  if (savedMap) return t('marker.tap.saved');
  if (proposal) return t('marker.tap.proposed');
  if (!isTapped(draft)) return t('marker.tap.needed', tally(taps));
  return joinFacts(
    t('marker.tap.tally', tally(taps)),
    t(isSteady ? 'marker.tap.steady' : 'marker.tap.uneven'),
  );
};

const padHintFor = (t, { song, marking }) => {
  const { draft, blocker, analysis, lateMs } = marking;
  const tempo = tempoHintFor(t, song, marking)?.text;
  const cause = analysis.problem && describeError(t, analysis.problem);
  if (tempo) return tempo;
  if (blocker === 'noOne') return t('marker.tap.next');
  if (blocker || !isTapped(draft)) return cause ?? t('marker.tap.hint');
  return cause ?? t(lateMs ? 'marker.tap.late' : 'marker.tap.marked');
};

/** Why Save is off while the tempo is out of range. It is as tall as any note. */
export const RangeAlert = () => {
  const t = useTranslator();
  const text = t('marker.tempo.range', { least: MIN_BPM, most: MAX_BPM });
  useSpoken(text);
  return (
    <AppText role="alert" variant="note" tone="danger" isCentred>
      {text}
    </AppText>
  );
};

/** Every message goes in a line that is there already, so the pad stays put. */
export const TapStep = (parts) => {
  const t = useTranslator();
  const isShort = useIsShort();
  const { song, marking } = parts;
  const { draft, beatMap, bpm, blocker } = marking;
  const onTap = (ms, touchMs) =>
    marking.edit(addTap, { ms, touchMs, latencyMs: readLatencyMs() });
  return (
    <>
      <SongPlayer {...parts} />
      {song.source === 'file' && <HearingCard {...parts} />}
      <Column gap={0} style={isShort && { marginVertical: -5 }}>
        <Row gap={6} justify="center" style={styles.figure}>
          <AppText
            variant="display"
            tone={bpm ? 'text' : 'note'}
            style={[styles.digits, isShort ? styles.small : styles.large]}>
            {(bpm ?? 0).toFixed(1)}
          </AppText>
          <AppText tone="note">{t('marker.tempo.unit')}</AppText>
        </Row>
        {blocker === 'range' ? (
          <RangeAlert />
        ) : (
          <Note isCentred>{describeTaps(t, marking)}</Note>
        )}
        <ChipRow
          label={t('marker.tempo.label')}
          justify="center"
          style={{ marginTop: isShort ? 0 : 8, marginBottom: -3 }}>
          <TempoChips marking={marking} />
          <Chip
            icon={RotateCcw}
            label={t('marker.startOver')}
            isDisabled={!beatMap && !draft.taps.length}
            onPress={marking.clear}
          />
        </ChipRow>
      </Column>
      <MusicPad
        {...parts}
        icon={Pointer}
        title={t('marker.tap.pad')}
        hint={padHintFor(t, parts)}
        onTap={onTap}
      />
    </>
  );
};
