import { describeError } from '@unocho/core/problems';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { roomForText } from '../config/largeText';
import { RADIUS } from '../config/theme';
import { useSpoken } from '../hooks/useSpoken';
import { themedStyles } from '../hooks/useTheme';
import { useTranslator } from '../hooks/useTranslator';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { Icon } from './Icon';
import { Row } from './Layout';

const KINDS = {
  tip: { icon: Info, tone: 'accent' },
  good: { icon: CircleCheck, tone: 'good', role: 'status' },
  warning: { icon: TriangleAlert, tone: 'warning', role: 'status' },
  danger: { icon: CircleAlert, tone: 'danger', role: 'alert' },
};

const useStyles = themedStyles(({ colors }) => ({
  notice: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS,
  },
  tip: {
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.line,
  },
  good: { backgroundColor: colors.goodTint },
  warning: { backgroundColor: colors.warningTint },
  danger: { backgroundColor: colors.dangerTint },
  sentence: roomForText(190),
}));

/** A sentence with an icon, and with `action` the props of a small button. */
export const Notice = ({
  kind = 'tip',
  icon = KINDS[kind].icon,
  text,
  action,
}) => {
  const styles = useStyles();
  const { tone, role } = KINDS[kind];
  useSpoken(role === 'alert' && text);
  return (
    <Row
      wraps
      rowGap={2}
      justify="flex-end"
      role={role}
      style={[styles.notice, styles[kind]]}>
      <Row style={styles.sentence}>
        <Icon as={icon} tone={tone} size={20} />
        <AppText variant="note">{text}</AppText>
      </Row>
      {action && <Chip {...action} />}
    </Row>
  );
};

export const ProblemNotice = ({ error, onRetry }) => {
  const t = useTranslator();
  return error ? (
    <Notice
      kind="danger"
      text={describeError(t, error)}
      action={onRetry && { label: t('common.tryAgain'), onPress: onRetry }}
    />
  ) : null;
};
