import { Problem } from '@unocho/core/problems';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { ScrollView } from 'react-native';
import { EmptyState } from '../components/EmptyState';
import { useTheme } from '../hooks/useTheme';
import { useTranslator } from '../hooks/useTranslator';

export const CrashScreen = ({ error, resetErrorBoundary }) => {
  const t = useTranslator();
  const { colors } = useTheme();
  const isKnown = error instanceof Problem;
  return (
    <ScrollView
      role="main"
      style={{ backgroundColor: colors.page }}
      contentContainerStyle={{ flexGrow: 1 }}>
      <EmptyState
        icon={TriangleAlert}
        title={t('common.crash.title')}
        text={
          isKnown
            ? t(error.code, error.details)
            : t('common.crash.text', { cause: error.message })
        }
        action={{
          label: t(isKnown ? 'common.tryAgain' : 'common.crash.action'),
          onPress: resetErrorBoundary,
        }}
      />
    </ScrollView>
  );
};
