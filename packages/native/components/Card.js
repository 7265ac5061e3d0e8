import { LinearGradient } from 'expo-linear-gradient';
import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { GRADIENTS, RADIUS } from '../config/theme';
import { themedStyles } from '../hooks/useTheme';
import { Column } from './Layout';

const useStyles = themedStyles(({ colors }) => ({
  card: {
    padding: 14,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  selected: {
    borderColor: colors.accent,
    boxShadow: `inset 0 0 0 1px ${colors.accent}`,
  },
  hero: { padding: 18, gap: 14, borderRadius: RADIUS },
  list: { paddingVertical: 0 },
  rule: { height: 1, backgroundColor: colors.line },
}));

export const Card = ({ isSelected, style, ...props }) => {
  const styles = useStyles();
  return (
    <Column
      style={[styles.card, isSelected && styles.selected, style]}
      {...props}
    />
  );
};

/** A card of rows with a rule between them. */
export const ListCard = ({ children, ...props }) => {
  const styles = useStyles();
  return (
    <Card gap={0} style={styles.list} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.rule} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
};

/** The one card on a screen that asks to be looked at first. */
export const HeroCard = ({ children }) => (
  <LinearGradient
    colors={GRADIENTS.deep}
    start={[0, 0]}
    end={[1, 1]}
    style={useStyles().hero}>
    {children}
  </LinearGradient>
);
