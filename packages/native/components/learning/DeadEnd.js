import { useNavigation } from '@react-navigation/native';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import { useTranslator } from '../../hooks/useTranslator';
import { EmptyState } from '../EmptyState';
import { Screen } from '../Screen';

/** For an address whose lesson or guide cannot be shown. Leads to the paths. */
export const DeadEnd = ({ dance, title, text }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const paths = { screen: 'Learn', params: { dance }, pop: true };
  return (
    <Screen title={t('common.tabs.LearnTab')}>
      <EmptyState
        icon={GraduationCap}
        title={title ?? t('learn.unknown.title')}
        text={text ?? t('learn.unknown.text')}
        action={{
          label: t('learn.path.open'),
          onPress: () =>
            navigation.popTo('Tabs', { screen: 'LearnTab', params: paths }),
        }}
      />
    </Screen>
  );
};
