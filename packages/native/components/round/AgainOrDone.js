import { useNavigation } from '@react-navigation/native';
import { useIsShort } from '../../hooks/useIsShort';
import { useTranslator } from '../../hooks/useTranslator';
import { Column, Row } from '../Layout';
import { PillButton } from '../PillButton';

const ROOMY_HEIGHT = 780;

/** The footer of a round's result. */
export const AgainOrDone = ({ onAgain }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const isShort = useIsShort(ROOMY_HEIGHT);
  const Buttons = isShort ? Row : Column;
  return (
    <Buttons style={isShort && { flexDirection: 'row-reverse' }}>
      <PillButton
        fills={isShort}
        label={t('trainer.round.again')}
        onPress={onAgain}
      />
      <PillButton
        fills={isShort}
        kind="outline"
        label={t('common.done')}
        onPress={navigation.goBack}
      />
    </Buttons>
  );
};
