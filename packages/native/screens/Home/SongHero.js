import { useNavigation } from '@react-navigation/native';
import { joinFacts } from '@unocho/core/songs';
import Play from 'lucide-react-native/icons/play';
import { AppText } from '../../components/AppText';
import { HeroCard } from '../../components/Card';
import { PillButton } from '../../components/PillButton';
import { SectionBands } from '../../components/song/SectionBands';
import { Touchable } from '../../components/Touchable';
import { useSongFacts } from '../../hooks/useSongFacts';
import { useTranslator } from '../../hooks/useTranslator';

export const SongHero = ({ song, caption }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const { dance, tempo } = useSongFacts(song);
  const open = (screen) => () =>
    navigation.navigate(screen, { songId: song.id });
  return (
    <HeroCard>
      <Touchable onPress={open('SongDetail')}>
        <AppText variant="capitals" tone="onColorNote">
          {caption}
        </AppText>
        <AppText variant="title" tone="onColor" numberOfLines={2}>
          {song.title}
        </AppText>
        <AppText tone="onColorNote">{joinFacts(dance, tempo)}</AppText>
      </Touchable>
      {song.sections.length > 0 && <SectionBands song={song} height={14} />}
      <PillButton
        isIconFilled
        kind="white"
        icon={Play}
        label={t('songs.countAlong')}
        onPress={open('CountAlong')}
      />
    </HeroCard>
  );
};
