import { formatTime, joinFacts, songLengthMs } from '@unocho/core/songs';
import { AppText } from '../../components/AppText';
import { DanceBadge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Note } from '../../components/Note';
import { SectionBands } from '../../components/song/SectionBands';
import { useSongFacts } from '../../hooks/useSongFacts';

// Past this, smaller type shows the whole title without filling the screen.
const LONG_TITLE_LETTERS = 44;

export const SongSummary = ({ song }) => {
  const { dance, exactTempo, service } = useSongFacts(song);
  const length = song.durationMs && formatTime(song.durationMs);
  return (
    <>
      <Row>
        <DanceBadge dance={song.dance} size={56} />
        <Column fills gap={0}>
          <AppText
            variant={
              song.title.length > LONG_TITLE_LETTERS ? 'strong' : 'title'
            }>
            {song.title}
          </AppText>
          <Note>
            {joinFacts(song.artist, dance, exactTempo, length, service)}
          </Note>
        </Column>
      </Row>
      {song.sections.length > 0 && (
        <Card gap={4}>
          <SectionBands song={song} height={52} />
          <Row justify="space-between">
            {[0, 0.5, 1].map((share) => (
              <Note key={share}>{formatTime(songLengthMs(song) * share)}</Note>
            ))}
          </Row>
        </Card>
      )}
    </>
  );
};
