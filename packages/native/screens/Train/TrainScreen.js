import { useNavigation } from '@react-navigation/native';
import { rowsOf } from '@unocho/core/band';
import { isTimed, MAIN_MODES } from '@unocho/core/training';
import Drum from 'lucide-react-native/icons/drum';
import Ear from 'lucide-react-native/icons/ear';
import Pointer from 'lucide-react-native/icons/pointer';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/Badge';
import { HeroCard, ListCard } from '../../components/Card';
import { Group } from '../../components/Group';
import { Column } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { PillButton } from '../../components/PillButton';
import { TargetStrip } from '../../components/round/TargetStrip';
import { Screen } from '../../components/Screen';
import { StrokeRow } from '../../components/StrokeRow';
import { useSong } from '../../hooks/useSong';
import { useTranslator } from '../../hooks/useTranslator';
import { useSessions } from '../../stores/sessions';
import { changeSetup } from '../../stores/trainer';

const LAB_ROWS = rowsOf({ dance: 'salsa' }).filter(({ part }) =>
  ['clave', 'conga', 'bass'].includes(part),
);

const styles = StyleSheet.create({
  picture: { marginTop: 8, marginBottom: 2 },
});

const TrainerHero = ({ onOpen }) => {
  const t = useTranslator();
  const last = useSessions(({ sessions }) => sessions.findLast(isTimed));
  const song = useSong(last?.songId);
  return (
    <HeroCard>
      <Column gap={2}>
        <AppText variant="capitals" tone="onColorNote">
          {t('trainer.title')}
        </AppText>
        <AppText variant="title" tone="onColor">
          {t('trainer.train.headline')}
        </AppText>
        <AppText tone="onColorNote">
          {last
            ? t(song ? 'trainer.train.lastSong' : 'trainer.train.last', {
                song: song?.title,
                score: last.score,
                mode: t(`trainer.modes.${last.mode}.name`),
                tempo: t('common.bpm', { bpm: Math.round(last.bpm) }),
              })
            : t('trainer.train.text')}
        </AppText>
      </Column>
      <PillButton
        kind="white"
        icon={Pointer}
        label={t('trainer.train.open')}
        onPress={onOpen}
      />
    </HeroCard>
  );
};

export const TrainScreen = () => {
  const t = useTranslator();
  const navigation = useNavigation();
  const openTrainer = () => navigation.navigate('Trainer');
  return (
    <Screen isTab title={t('common.tabs.TrainTab')}>
      <TrainerHero onOpen={openTrainer} />
      <ListCard>
        <ListRow
          leading={<IconBadge icon={Ear} />}
          title={t('findOne.title')}
          note={t('findOne.note')}
          onPress={() => navigation.navigate('FindOne')}
        />
        <ListRow
          leading={<IconBadge icon={Drum} />}
          title={t('lab.title')}
          note={t('trainer.train.labNote')}
          onPress={() => navigation.navigate('Lab')}>
          <Column gap={3} style={styles.picture}>
            {LAB_ROWS.map(({ part, slots }) => (
              <StrokeRow key={part} slots={slots} />
            ))}
          </Column>
        </ListRow>
      </ListCard>
      <Group title={t('trainer.train.drills')}>
        <ListCard>
          {MAIN_MODES.map((mode) => (
            <ListRow
              key={mode}
              title={t(`trainer.modes.${mode}.name`)}
              note={t(`trainer.modes.${mode}.line`)}
              onPress={() => {
                changeSetup({ mode });
                openTrainer();
              }}>
              <View style={styles.picture}>
                <TargetStrip mode={mode} />
              </View>
            </ListRow>
          ))}
        </ListCard>
      </Group>
    </Screen>
  );
};
