import Play from 'lucide-react-native/icons/play';
import { ListCard } from '../../components/Card';
import { Group } from '../../components/Group';
import { PillButton } from '../../components/PillButton';
import { CalibrationOffer } from '../../components/round/CalibrationOffer';
import { Screen } from '../../components/Screen';
import { ToggleRow } from '../../components/Toggle';
import { useTranslator } from '../../hooks/useTranslator';
import { changeSetup } from '../../stores/trainer';
import { ModePicker } from './ModePicker';
import { MusicPicker } from './MusicPicker';
import { useSetup } from './useSetup';

const HELPS = ['showsNumbers', 'hasVoice'];

export const TrainerScreen = ({ navigation }) => {
  const t = useTranslator();
  const { setup, song } = useSetup();
  return (
    <Screen
      title={t('trainer.title')}
      footer={
        <PillButton
          isIconFilled
          icon={Play}
          label={t('trainer.setup.start')}
          onPress={() => navigation.navigate('Round')}
        />
      }>
      <CalibrationOffer />
      <ModePicker setup={setup} song={song} />
      <MusicPicker setup={setup} song={song} />
      <Group title={t('trainer.setup.helps')}>
        <ListCard>
          {HELPS.map((help) => (
            <ToggleRow
              key={help}
              title={t(`trainer.setup.${help}.title`)}
              note={t(`trainer.setup.${help}.note`)}
              isOn={setup[help]}
              onChange={(isOn) => changeSetup({ [help]: isOn })}
            />
          ))}
        </ListCard>
      </Group>
    </Screen>
  );
};
