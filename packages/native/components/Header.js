import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MARGIN } from '../config/theme';
import { themedStyles } from '../hooks/useTheme';
import { useTranslator } from '../hooks/useTranslator';
import { AppText } from './AppText';
import { HeaderAction } from './IconButton';
import { Row } from './Layout';

const useStyles = themedStyles(({ colors }) => ({
  header: { backgroundColor: colors.header },
  bar: { minHeight: 58, paddingHorizontal: 6 },
  title: { flex: 1, marginLeft: 4 },
  firstTitle: { marginLeft: MARGIN - 6 },
}));

export const Header = ({
  title,
  titleVariant = 'heading',
  hasBack,
  actions,
  style,
}) => {
  const t = useTranslator();
  const styles = useStyles();
  const navigation = useNavigation();
  const { top } = useSafeAreaInsets();
  return (
    <View role="banner" style={[styles.header, { paddingTop: top }]}>
      <Row gap={0} style={[styles.bar, style]}>
        {hasBack && (
          <HeaderAction
            icon={ChevronLeft}
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        )}
        <AppText
          role="heading"
          aria-level={1}
          variant={titleVariant}
          tone="onColor"
          numberOfLines={1}
          style={[styles.title, !hasBack && styles.firstTitle]}>
          {title}
        </AppText>
        {actions}
      </Row>
    </View>
  );
};
