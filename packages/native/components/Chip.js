import { memo } from 'react';
import { ScrollView } from 'react-native';
import { MARGIN, PILL } from '../config/theme';
import { useSteadyHandler } from '../hooks/useSteadyHandler';
import { themedStyles } from '../hooks/useTheme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Touchable } from './Touchable';

const useStyles = themedStyles(({ colors }) => ({
  target: { justifyContent: 'center', maxWidth: '100%', borderRadius: PILL },
  chip: {
    minHeight: 38,
    paddingHorizontal: 14,
    borderRadius: PILL,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  tight: { paddingHorizontal: 5 },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -MARGIN },
  scrolled: { paddingHorizontal: MARGIN },
}));

/** A plain button, or with `isSelected` a checkbox. `isTight` suits one that stretches. */
export const Chip = ({
  label,
  spokenLabel = label,
  icon,
  isSelected,
  isTight,
  ...props
}) => {
  const styles = useStyles();
  const tone = isSelected ? 'accentText' : 'text';
  return (
    <Touchable
      label={spokenLabel}
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      style={styles.target}
      {...props}>
      <Row
        gap={6}
        justify="center"
        style={[
          styles.chip,
          isTight && styles.tight,
          isSelected && styles.selected,
        ]}>
        {icon && <Icon as={icon} tone={tone} size={16} />}
        <AppText variant="label" tone={tone} numberOfLines={1}>
          {label}
        </AppText>
      </Row>
    </Touchable>
  );
};

/** Chips that wrap, or with `scrolls` run on to the edges of the screen. */
export const ChipRow = ({ label, scrolls, ...props }) => {
  const styles = useStyles();
  const row = (
    <Row
      wraps={!scrolls}
      role="group"
      aria-label={label}
      gap={7}
      rowGap={1}
      {...props}
    />
  );
  return scrolls ? (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}>
      {row}
    </ScrollView>
  ) : (
    row
  );
};

/** One of several, of which a choice changes two at most. */
export const RadioChip = memo(({ option, onChoose, ...props }) => (
  <Chip role="radio" onPress={() => onChoose(option)} {...props} />
));

/** One choice among `options`, each shown as `labelOf(option)`. */
export const ChipChoice = ({ options, labelOf, value, onChange, ...props }) => {
  const choose = useSteadyHandler(onChange);
  return (
    <ChipRow role="radiogroup" {...props}>
      {options.map((option) => (
        <RadioChip
          key={String(option)}
          option={option}
          label={labelOf(option)}
          isSelected={option === value}
          onChoose={choose}
        />
      ))}
    </ChipRow>
  );
};
