import { useNavigation } from '@react-navigation/native';
import { joinFacts, mapStateOf, needsAudio } from '@unocho/core/songs';
import { StyleSheet, View } from 'react-native';
import { useSongFacts } from '../../hooks/useSongFacts';
import { useTranslator } from '../../hooks/useTranslator';
import { AppText } from '../AppText';
import { DanceBadge } from '../Badge';
import { ListRow } from '../ListRow';
import { Note } from '../Note';
import { PillButton } from '../PillButton';
import { SectionStrip } from './SectionStrip';

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap' },
  strip: { height: 4, marginTop: 6, borderRadius: 2 },
  greyed: { opacity: 0.4, filter: 'grayscale(1)' },
});

export const SongRow = ({ song, isGreyed, children, ...props }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const { dance, tempo, service } = useSongFacts(song);
  const state = mapStateOf(song);
  const open = (screen) => () =>
    navigation.navigate(screen, { songId: song.id });
  const origin = song.artist ?? (state === 'unmapped' ? null : service);
  const isWaiting = needsAudio(song);
  const facts = joinFacts(
    dance,
    tempo,
    state === 'beatsMarked' && t('songs.state.beatsMarked'),
  );
  return (
    <ListRow
      lines={2}
      leading={
        <View style={isGreyed && styles.greyed}>
          <DanceBadge dance={song.dance} />
        </View>
      }
      tone={isGreyed ? 'note' : 'text'}
      title={song.title}
      onPress={open('SongDetail')}
      control={
        state === 'unmapped' &&
        !isWaiting && (
          <PillButton
            isSmall
            kind="tinted"
            label={t('songs.addMap')}
            onPress={open('BeatMarker')}
          />
        )
      }
      {...props}>
      <View style={styles.facts}>
        {origin && (
          // A text of its own, so that a long artist cannot push the facts out.
          <Note numberOfLines={1}>{`${origin} ·\u00a0`}</Note>
        )}
        <Note>{facts}</Note>
      </View>
      {isWaiting && (
        <AppText variant="label" tone="warning">
          {t('songs.state.needsAudio')}
        </AppText>
      )}
      {children}
      {state === 'mapped' && (
        <SectionStrip
          song={song}
          style={[styles.strip, isGreyed && styles.greyed]}
        />
      )}
    </ListRow>
  );
};
