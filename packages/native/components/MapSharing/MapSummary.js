import { colorSections } from '@unocho/core/sections';
import { joinFacts } from '@unocho/core/songs';
import { useSongFacts } from '../../hooks/useSongFacts';
import { useTranslator } from '../../hooks/useTranslator';
import { AppText } from '../AppText';
import { Column } from '../Layout';
import { Note } from '../Note';
import { SectionBands } from '../song/SectionBands';

/** A map at a glance, of an own song or of one still in a shared file. */
export const MapSummary = ({ title, song, isBrief }) => {
  const t = useTranslator();
  const { dance, exactTempo } = useSongFacts({
    ...song,
    bpm: song.beatMap?.bpm,
  });
  const count = song.sections.length;
  const sections = colorSections(song.sections).map(({ color }, index) => ({
    id: index,
    color,
    ...song.sections[index],
  }));
  return (
    <Column gap={0}>
      <AppText variant="strong" numberOfLines={isBrief ? 1 : 2}>
        {title}
      </AppText>
      <Note numberOfLines={isBrief ? 1 : 2}>
        {joinFacts(
          dance,
          exactTempo,
          count && t('sharing.sections', { count }),
          song.artist,
        )}
      </Note>
      {count > 0 && (
        <SectionBands
          song={{ ...song, sections }}
          height={12}
          style={{ marginTop: 8 }}
        />
      )}
    </Column>
  );
};
