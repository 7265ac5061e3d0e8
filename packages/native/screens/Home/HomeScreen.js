import { useNavigation } from '@react-navigation/native';
import { minutesOn } from '@unocho/core/practice';
import Plus from 'lucide-react-native/icons/plus';
import { IconBadge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { Group } from '../../components/Group';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SongRow } from '../../components/song/SongRow';
import { useSong, useStarterSong } from '../../hooks/useSong';
import { useStreak } from '../../hooks/useStreak';
import { useToday } from '../../hooks/useToday';
import { useTranslator } from '../../hooks/useTranslator';
import { usePractice } from '../../stores/practice';
import { useSongs } from '../../stores/songs';
import { NextLesson } from './NextLesson';
import { SongHero } from './SongHero';
import { Tally } from './Tally';

export const HomeScreen = () => {
  const t = useTranslator();
  const navigation = useNavigation();
  const today = useToday();
  const minutes = usePractice(({ msByDay }) => minutesOn(msByDay, today));
  const streak = useStreak().current;
  const lastPlayed = useSong(usePractice(({ lastSongId }) => lastSongId));
  const ready = useSongs(({ songs }) => songs.find(({ beatMap }) => beatMap));
  const unmapped = useSongs(({ songs }) =>
    songs.find(({ beatMap }) => !beatMap),
  );
  const starter = useStarterSong();

  return (
    <Screen isTab title="Unocho" titleVariant="title">
      <SongHero
        song={lastPlayed ?? ready ?? starter}
        caption={t(lastPlayed ? 'home.lastPlayed' : 'home.ready')}
      />
      <Row>
        <Tally
          title={t('home.today')}
          figure={minutes}
          unit={t('home.minutes')}
        />
        <Tally
          title={t('home.streak')}
          figure={streak}
          unit={t('home.days', { count: streak })}
        />
      </Row>
      <NextLesson />
      <Group title={t('home.yourMusic')}>
        <ListCard>
          <ListRow
            leading={<IconBadge icon={Plus} />}
            title={t('songs.add.title')}
            note={t('home.addNote')}
            onPress={() => navigation.navigate('AddSong')}
          />
        </ListCard>
        {unmapped && (
          <ListCard>
            <SongRow song={unmapped} />
          </ListCard>
        )}
      </Group>
    </Screen>
  );
};
