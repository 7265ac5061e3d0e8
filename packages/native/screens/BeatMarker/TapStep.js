import { addTap, FEWEST_TAPS, hasBeats, hasOne } from '@unocho/core/marking';
import { joinFacts } from '@unocho/core/songs';
import Pointer from 'lucide-react-native/icons/pointer';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Chip, ChipRow } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { tightLine } from '../../config/theme';
import { useIsShort } from '../../hooks/useIsShort';
import { useTranslator } from '../../hooks/useTranslator';
import { FollowStatus } from './FollowStatus';
import { MusicPad } from './MusicPad';
import { SongPlayer } from './SongPlayer';
import { TempoChips, TempoHint } from './TempoChips';

const styles = StyleSheet.create({
  figure: { alignItems: 'baseline' },
  digits: { fontVariant: ['tabular-nums'] },
  large: tightLine(64, 72),
  small: tightLine(38, 40),
});

const describeTaps = (t, { draft, isSteady }) => {
  const count = draft.taps.length;
  if (draft.savedMap) return t('marker.tap.saved');
  if (!hasBeats(draft)) {
    return t('marker.tap.needed', { taps: count, fewest: FEWEST_TAPS });
  }
  return joinFacts(
    t('marker.tap.tally', { taps: count }),
    t(isSteady ? 'marker.tap.steady' : 'marker.tap.uneven'),
  );
};

export const TapStep = ({ song, playback, marking }) => {
  const t = useTranslator();
  const isShort = useIsShort();
  const { draft, bpm } = marking;
  const parts = { song, playback, marking };
  const awaitsOne = hasBeats(draft) && !hasOne(draft) && !marking.isOutOfRange;
  return (
    <>
      <SongPlayer {...parts} />
      <Column gap={0}>
        <Row gap={6} justify="center" style={styles.figure}>
          <AppText
            variant="display"
            tone={bpm ? 'text' : 'note'}
            style={[styles.digits, isShort ? styles.small : styles.large]}>
            {(bpm ?? 0).toFixed(1)}
          </AppText>
          <AppText tone="note">{t('marker.tempo.unit')}</AppText>
        </Row>
        <AppText variant="note" tone="note" isCentred>
          {describeTaps(t, marking)}
        </AppText>
        <ChipRow
          label={t('marker.tempo.label')}
          justify="center"
          style={{ marginTop: isShort ? 0 : 8, marginBottom: -3 }}>
          <TempoChips marking={marking} />
          <Chip
            icon={RotateCcw}
            label={t('marker.startOver')}
            isDisabled={!draft.savedMap && !draft.taps.length}
            onPress={marking.clear}
          />
        </ChipRow>
      </Column>
      <MusicPad
        {...parts}
        icon={Pointer}
        title={t('marker.tap.pad')}
        hint={t(awaitsOne ? 'marker.tap.next' : 'marker.tap.hint')}
        onTap={(ms, touchMs) => marking.edit(addTap, { ms, touchMs })}
      />
      <TempoHint {...parts} />
      <FollowStatus marking={marking} />
    </>
  );
};
