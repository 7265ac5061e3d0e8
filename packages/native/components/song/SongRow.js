import { useNavigation } from '@react-navigation/native';
import { joinFacts, mapStateOf } from '@unocho/core/songs';
import { StyleSheet, View } from 'react-native';
import { useSongFacts } from '../../hooks/useSongFacts';
import { useTranslator } from '../../hooks/useTranslator';
import { DanceBadge } from '../Badge';
import { ListRow } from '../ListRow';
import { PillButton } from '../PillButton';
import { SectionStrip } from './SectionStrip';

const styles = StyleSheet.create({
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
  const note = joinFacts(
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
      note={joinFacts(song.artist ?? (state !== 'unmapped' && service), note)}
      onPress={open('SongDetail')}
      control={
        state === 'unmapped' && (
          <PillButton
            isSmall
            kind="tinted"
            label={t('songs.addMap')}
            onPress={open('BeatMarker')}
          />
        )
      }
      {...props}>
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
