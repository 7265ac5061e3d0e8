import X from 'lucide-react-native/icons/x';
import { HeaderAction } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { useTranslator } from '../../hooks/useTranslator';

export const CalibrationPage = ({ closeLabel, onClose, ...props }) => {
  const t = useTranslator();
  return (
    <Screen
      title={t('trainer.calibration.title')}
      hasBack={false}
      hasDock={false}
      actions={<HeaderAction icon={X} label={closeLabel} onPress={onClose} />}
      {...props}
    />
  );
};
