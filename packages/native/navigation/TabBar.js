import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { COLUMN_WIDTH } from '../config/theme';
import { themedStyles } from '../hooks/useTheme';
import { useTranslator } from '../hooks/useTranslator';

const EVEN_TABS_WIDTH = 360;

const useStyles = themedStyles(({ colors }) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  away: { display: 'none' },
  tabs: {
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  // Each tab starts from its label's width, so six fit the narrowest phone.
  tab: {
    flexGrow: 1,
    height: 60,
    gap: 3,
    alignItems: 'center',
    justifyContent: 'center',
  },
  even: { flexBasis: 0 },
  label: { fontSize: 11, lineHeight: 15 },
}));

const Tab = ({ name, icon, isSelected, navigation }) => {
  const t = useTranslator();
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const label = t(`common.tabs.${name}`);
  const tone = isSelected ? 'accent' : 'note';
  return (
    <Touchable
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={() => isSelected || navigation.navigate(name)}
      style={[styles.tab, width >= EVEN_TABS_WIDTH && styles.even]}>
      <Icon as={icon} tone={tone} />
      <AppText
        variant="label"
        tone={tone}
        allowFontScaling={false}
        style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

export const TabBar = ({ tabs, state, navigation, insets }) => {
  const styles = useStyles();
  const current = state.routes[state.index];
  const first = tabs[current.name].initialRouteName;
  const isAway = (getFocusedRouteNameFromRoute(current) ?? first) !== first;

  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom },
        isAway && styles.away,
      ]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ name }) => (
          <Tab
            key={name}
            name={name}
            icon={tabs[name].icon}
            isSelected={name === current.name}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
};
