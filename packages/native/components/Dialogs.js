import { AlertDialog, AlertDialogContent } from '@gluestack-ui/themed';
import { useEffect } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, MARGIN, RADIUS } from '../config/theme';
import { useEntrance } from '../hooks/useEntrance';
import { themedStyles } from '../hooks/useTheme';
import { useTranslator } from '../hooks/useTranslator';
import { hideMessage, useDialogs } from '../stores/dialogs';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { PillButton } from './PillButton';

const MESSAGE_MS = 2500;
const READING_MS_PER_LETTER = 45;

const useStyles = themedStyles(({ colors }) => ({
  dialog: {
    width: '88%',
    maxWidth: 400,
    maxHeight: '88%',
    padding: 20,
    gap: GAP,
    borderRadius: 24,
    backgroundColor: colors.card,
  },
  confirm: { marginTop: 6 },
  shelf: {
    position: 'absolute',
    // Over a sheet's backdrop.
    zIndex: 10_000,
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: 480,
    margin: GAP,
    paddingHorizontal: MARGIN,
    paddingVertical: GAP,
    borderRadius: RADIUS,
    // Sets it off from a screen that is always dark.
    borderWidth: 1,
    borderColor: colors.note,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));

const Question = ({ title, text, confirmLabel, cancelLabel, answer }) => {
  const t = useTranslator();
  const styles = useStyles();
  const entrance = useEntrance();
  return (
    <AlertDialog isOpen onClose={() => answer(false)}>
      <Backdrop onPress={() => answer(false)} />
      <AlertDialogContent
        aria-modal
        role="alertdialog"
        aria-label={title}
        style={styles.dialog}
        {...entrance}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={{ gap: GAP }}>
          <AppText
            role="heading"
            aria-level={2}
            variant="heading"
            numberOfLines={4}>
            {title}
          </AppText>
          <AppText tone="note">{text}</AppText>
        </ScrollView>
        <PillButton
          kind="outline"
          label={cancelLabel ?? t('common.cancel')}
          onPress={() => answer(false)}
          style={styles.confirm}
        />
        <PillButton label={confirmLabel} onPress={() => answer(true)} />
      </AlertDialogContent>
    </AlertDialog>
  );
};

const Message = ({ message }) => {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message.text);
    const shownMs = MESSAGE_MS + message.text.length * READING_MS_PER_LETTER;
    const timer = setTimeout(hideMessage, shownMs);
    return () => clearTimeout(timer);
  }, [message]);
  return (
    <View role="status" style={[styles.shelf, { top: top + 56 }]}>
      <View style={styles.toast}>
        <AppText variant="label" tone="page">
          {message.text}
        </AppText>
      </View>
    </View>
  );
};

/** Hidden from a phone's screen reader while a sheet or question covers it. */
export const UnderDialogs = ({ children }) => {
  const isCovered = useDialogs(({ question, sheets }) =>
    Boolean(question || sheets),
  );
  return (
    <View
      collapsable={false}
      accessibilityElementsHidden={isCovered}
      importantForAccessibility={isCovered ? 'no-hide-descendants' : 'auto'}
      style={{ flex: 1 }}>
      {children}
    </View>
  );
};

/** Draws what `confirm` and `showMessage` ask for. */
export const Dialogs = () => {
  const { question, message } = useDialogs();
  return (
    <>
      {question && <Question {...question} />}
      {message && <Message message={message} />}
    </>
  );
};
