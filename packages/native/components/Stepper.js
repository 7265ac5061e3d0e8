import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { PILL } from '../config/theme';
import { themedStyles } from '../hooks/useTheme';
import { useTranslator } from '../hooks/useTranslator';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Touchable } from './Touchable';

const useStyles = themedStyles(({ colors }) => ({
  pill: {
    minHeight: 48,
    borderRadius: PILL,
    borderWidth: 1,
    borderColor: colors.line,
  },
  value: { flexShrink: 1 },
  caption: { fontSize: 12, lineHeight: 15, marginBottom: -2 },
  step: { alignItems: 'center', justifyContent: 'center' },
}));

/** `text`, under any `caption`, between − and +, which call `onStep(∓1)`. */
export const Stepper = ({
  label,
  text,
  caption,
  onStep,
  canLower = true,
  canRaise = true,
  fills,
  style,
}) => {
  const t = useTranslator();
  const styles = useStyles();
  const button = (step, icon, key, isAllowed) => (
    <Touchable
      label={t(key, { label })}
      isDisabled={!isAllowed}
      onPress={() => onStep(step)}
      style={styles.step}>
      <Icon as={icon} size={18} />
    </Touchable>
  );
  return (
    <Row
      role="group"
      aria-label={label}
      gap={0}
      justify="space-between"
      fills={fills}
      style={[styles.pill, style]}>
      {button(-1, Minus, 'common.lower', canLower)}
      <Column gap={0} style={styles.value}>
        {caption && (
          <AppText
            aria-hidden
            variant="note"
            tone="note"
            isCentred
            maxFontSizeMultiplier={1.3}
            style={styles.caption}>
            {caption}
          </AppText>
        )}
        <AppText variant="strong" aria-live="polite" isCentred>
          {text}
        </AppText>
      </Column>
      {button(1, Plus, 'common.raise', canRaise)}
    </Row>
  );
};
