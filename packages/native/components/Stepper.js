import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { PILL } from '../config/theme';
import { useSteadyHandler } from '../hooks/useSteadyHandler';
import { themedStyles } from '../hooks/useTheme';
import { useTranslator } from '../hooks/useTranslator';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Note } from './Note';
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

const StepButton = ({ by, label, isAllowed, onStep }) => {
  const t = useTranslator();
  const styles = useStyles();
  return (
    <Touchable
      label={t(by < 0 ? 'common.lower' : 'common.raise', { label })}
      isDisabled={!isAllowed}
      onPress={() => onStep(by)}
      style={styles.step}>
      <Icon as={by < 0 ? Minus : Plus} size={18} />
    </Touchable>
  );
};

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
  const styles = useStyles();
  const step = useSteadyHandler(onStep);
  return (
    <Row
      role="group"
      aria-label={label}
      gap={0}
      justify="space-between"
      fills={fills}
      style={[styles.pill, style]}>
      <StepButton by={-1} label={label} isAllowed={canLower} onStep={step} />
      <Column gap={0} style={styles.value}>
        {caption && (
          <Note
            aria-hidden
            isCentred
            maxFontSizeMultiplier={1.3}
            style={styles.caption}>
            {caption}
          </Note>
        )}
        <AppText variant="strong" aria-live="polite" isCentred>
          {text}
        </AppText>
      </Column>
      <StepButton by={1} label={label} isAllowed={canRaise} onStep={step} />
    </Row>
  );
};
