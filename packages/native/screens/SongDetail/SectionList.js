import { formatLength } from '@unocho/core/sections';
import { formatTime, sectionSpan } from '@unocho/core/songs';
import Play from 'lucide-react-native/icons/play';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Group } from '../../components/Group';
import { Icon } from '../../components/Icon';
import { Note } from '../../components/Note';
import { Touchable } from '../../components/Touchable';
import { GAP } from '../../config/theme';
import { useTranslator } from '../../hooks/useTranslator';

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    paddingVertical: 6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
  },
  swatch: { width: 12, height: 12, borderRadius: 4 },
  name: { flex: 1 },
  time: { minWidth: 36 },
});

export const SectionList = ({ song, onChoose }) => {
  const t = useTranslator();
  return (
    <Group title={t('songs.detail.sections')}>
      <ListCard>
        {song.sections.map((section, index) => {
          const { id, name, color } = section;
          const { startMs, endMs } = sectionSpan(song, section);
          // This copy of the song may be cut shorter than the one that was mapped.
          if (endMs <= 0 || (song.fileUri && startMs >= song.durationMs))
            return null;
          const time = formatTime(startMs);
          const length = formatLength(song, section);
          return (
            <Touchable
              key={id}
              label={t('songs.detail.countFrom', { name, length, time })}
              onPress={() => onChoose(index)}
              style={styles.row}>
              <View style={[styles.swatch, { backgroundColor: color }]} />
              <AppText variant="strong" style={styles.name}>
                {name}
              </AppText>
              <Note>{length}</Note>
              <Note style={styles.time}>{time}</Note>
              <Icon as={Play} tone="accent" size={17} />
            </Touchable>
          );
        })}
      </ListCard>
    </Group>
  );
};
