import Ear from 'lucide-react-native/icons/ear';
import Headphones from 'lucide-react-native/icons/headphones';
import Play from 'lucide-react-native/icons/play';
import { useState } from 'react';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { ChipChoice } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Group } from '../../components/Group';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { MissingSongs } from '../../components/round/MissingSongs';
import { SongChoice, SongSheet } from '../../components/round/SongSheet';
import { Screen } from '../../components/Screen';
import { useTrainingSongs } from '../../hooks/useTrainingSongs';
import { useTranslator } from '../../hooks/useTranslator';
import { useTrainer } from '../../stores/trainer';
import { Drill } from './Drill';

const MISSING_SONGS_LISTED = 4;

// Bluetooth can delay the sound by a whole count, so measuring it comes first.
const StartButtons = ({ isCalibrated, onCalibrate, onStart }) => {
  const t = useTranslator();
  return isCalibrated ? (
    <PillButton
      isIconFilled
      icon={Play}
      label={t('trainer.setup.start')}
      onPress={onStart}
    />
  ) : (
    <Row>
      <PillButton
        fills
        kind="outline"
        label={t('findOne.delay.skip')}
        onPress={onStart}
      />
      <PillButton
        fills
        label={t('findOne.delay.measure')}
        onPress={onCalibrate}
      />
    </Row>
  );
};

const SongPicker = ({ ready, chosen, onChoose }) => {
  const t = useTranslator();
  const [isChoosing, setIsChoosing] = useState(false);
  const only = ready.length > 1 ? chosen : ready[0];
  return (
    <Group title={t('findOne.music.title', { count: ready.length })}>
      {ready.length > 1 && (
        <ChipChoice
          label={t('trainer.setup.music')}
          options={['all', 'one']}
          labelOf={(option) => t(`findOne.music.${option}`)}
          value={chosen ? 'one' : 'all'}
          onChange={(option) =>
            option === 'one' ? setIsChoosing(true) : onChoose(null)
          }
        />
      )}
      {only && (
        <ListCard>
          <SongChoice song={only} onPress={() => setIsChoosing(true)} />
        </ListCard>
      )}
      {isChoosing && (
        <SongSheet
          mode="findOne"
          onChoose={({ id }) => onChoose(id)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </Group>
  );
};

export const FindOneScreen = ({ navigation }) => {
  const t = useTranslator();
  const { ready, obstacles } = useTrainingSongs('findOne');
  const isCalibrated = useTrainer((trainer) => trainer.isCalibrated);
  const [songId, setSongId] = useState(null);
  const [rounds, setRounds] = useState(0);
  const chosen = ready.find(({ id }) => id === songId);
  const start = () => setRounds(rounds + 1);

  if (rounds > 0 && ready.length > 0) {
    return (
      <Drill key={rounds} songs={chosen ? [chosen] : ready} onAgain={start} />
    );
  }
  return (
    <Screen
      title={t('findOne.title')}
      footer={
        ready.length > 0 && (
          <StartButtons
            isCalibrated={isCalibrated}
            onCalibrate={() => navigation.navigate('Calibration')}
            onStart={start}
          />
        )
      }>
      {ready.length > 0 ? (
        <>
          <Column gap={2}>
            <AppText role="heading" aria-level={2} variant="title">
              {t('findOne.headline')}
            </AppText>
            <AppText tone="note">{t('findOne.text')}</AppText>
          </Column>
          {!isCalibrated && (
            <Notice icon={Headphones} text={t('findOne.delay.text')} />
          )}
          <SongPicker ready={ready} chosen={chosen} onChoose={setSongId} />
        </>
      ) : (
        <EmptyState
          icon={Ear}
          title={t('findOne.empty.title')}
          text={t('findOne.empty.text')}
        />
      )}
      <MissingSongs
        obstacles={obstacles}
        limit={MISSING_SONGS_LISTED}
        onGo={navigation.navigate}
      />
    </Screen>
  );
};
