import { eightAtTime } from '@unocho/core/beats';
import { minutesOn } from '@unocho/core/practice';
import { formatTime, joinFacts } from '@unocho/core/songs';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { DanceBadge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { Group } from '../../components/Group';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Note } from '../../components/Note';
import { PillButton } from '../../components/PillButton';
import { SectionBands } from '../../components/song/SectionBands';
import { useNextSong } from '../../hooks/useNextSong';
import { useSongFacts } from '../../hooks/useSongFacts';
import { useToday } from '../../hooks/useToday';
import { useTranslator } from '../../hooks/useTranslator';
import { playAgain, playNext } from '../../stores/countAlong/songEnd';
import { useCountAlong } from '../../stores/countAlong/state';
import { usePractice } from '../../stores/practice';
import { KeepPlayingRow } from './KeepPlayingRow';
import { KeepOffer } from './SyncControls';

const styles = StyleSheet.create({
  summary: { flexGrow: 1, justifyContent: 'center' },
  bands: { marginBottom: 14 },
  noOther: { paddingVertical: 12 },
});

const NextSong = ({ song }) => {
  const { dance, tempo } = useSongFacts(song);
  return (
    <>
      <ListRow
        lines={2}
        leading={<DanceBadge dance={song.dance} />}
        title={song.title}
        note={joinFacts(dance, tempo, formatTime(song.durationMs))}
      />
      {song.sections.length > 0 && (
        <SectionBands song={song} height={10} style={styles.bands} />
      )}
    </>
  );
};

/** What was danced, and what can play next. */
export const SongEnd = ({ song }) => {
  const t = useTranslator();
  const today = useToday();
  const next = useNextSong(song);
  const seconds = useCountAlong(({ secondsLeft }) => secondsLeft);
  const minutes = usePractice(({ msByDay }) => minutesOn(msByDay, today));
  const eights = eightAtTime(song.beatMap, song.durationMs);
  const countdown = next ? 'count.end.upNextIn' : 'count.end.againIn';
  return (
    <>
      <Column role="status" gap={4} style={styles.summary}>
        <AppText role="heading" aria-level={2} variant="title" isCentred>
          {t('count.end.title')}
        </AppText>
        <AppText tone="note" isCentred>
          {joinFacts(
            eights > 0 && t('count.end.eights', { count: eights }),
            minutes > 0 && t('count.end.minutes', { count: minutes }),
          )}
        </AppText>
      </Column>
      <Group title={t(seconds ? countdown : 'count.end.upNext', { seconds })}>
        <ListCard>
          {next ? (
            <NextSong song={next} />
          ) : (
            <Note style={styles.noOther}>{t('count.end.noOther')}</Note>
          )}
          <KeepPlayingRow />
        </ListCard>
      </Group>
    </>
  );
};

export const SongEndButtons = ({ song }) => {
  const t = useTranslator();
  const next = useNextSong(song);
  return (
    <>
      <KeepOffer />
      <Row>
        <PillButton
          fills
          kind={next ? 'outline' : undefined}
          label={t('count.end.again')}
          onPress={playAgain}
        />
        {next && (
          <PillButton
            fills
            label={t('count.end.playNext')}
            onPress={playNext}
          />
        )}
      </Row>
    </>
  );
};
