import { useNavigation } from '@react-navigation/native';
import { isTimed } from '@unocho/core/training';
import Headphones from 'lucide-react-native/icons/headphones';
import { useTranslator } from '../../hooks/useTranslator';
import { useLessonResults } from '../../stores/lessonResults';
import { useSessions } from '../../stores/sessions';
import { useTrainer } from '../../stores/trainer';
import { Notice } from '../Notice';

export const CalibrationNotice = (props) => {
  const t = useTranslator();
  const navigation = useNavigation();
  return (
    <Notice
      icon={Headphones}
      action={{
        label: t('trainer.calibration.open'),
        onPress: () => navigation.navigate('Calibration'),
      }}
      {...props}
    />
  );
};

/** Offers calibration to a dancer who has neither done it nor been scored. */
export const CalibrationOffer = () => {
  const t = useTranslator();
  const isCalibrated = useTrainer((trainer) => trainer.isCalibrated);
  const hasTrained = useSessions(({ sessions }) => sessions.some(isTimed));
  const hasTapped = useLessonResults(({ results }) =>
    results.some(({ timingScore }) => timingScore !== null),
  );
  return isCalibrated || hasTrained || hasTapped ? null : (
    <CalibrationNotice text={t('trainer.calibration.beforeFirst')} />
  );
};
