import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { useTheme } from '../hooks/useTheme';
import { useTranslator } from '../hooks/useTranslator';

export const CrashScreen = ({ error, resetErrorBoundary }) => {
  const t = useTranslator();
  const { colors } = useTheme();
  return (
    <ScrollView
      style={{ backgroundColor: colors.page }}
      contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        text={t('common.crash.text', { cause: error.message })}
        action={{
          label: t('common.crash.action'),
          onPress: resetErrorBoundary,
        }}
      />
    </ScrollView>
  );
};
