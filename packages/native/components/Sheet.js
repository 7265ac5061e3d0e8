import {
  Actionsheet,
  ActionsheetContent,
  ActionsheetDragIndicator,
  ActionsheetDragIndicatorWrapper,
} from '@gluestack-ui/themed';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { KeyboardAvoidingView, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, GAP, MARGIN } from '../config/theme';
import { useEntrance } from '../hooks/useEntrance';
import { themedStyles, ThemeProvider, useTheme } from '../hooks/useTheme';
import { useTranslator } from '../hooks/useTranslator';
import { noteSheet } from '../stores/dialogs';
import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { ListRow } from './ListRow';

// Left to itself, a sheet heads for the top until it has been measured.
const IN_PLACE = { y: 0 };

const useStyles = themedStyles(({ colors }) => ({
  aboveKeyboard: { width: '100%', height: '100%', pointerEvents: 'box-none' },
  scroller: { width: '100%', flexGrow: 0 },
  sheet: {
    maxHeight: '88%',
    marginTop: 'auto',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    paddingHorizontal: 0,
    backgroundColor: colors.card,
  },
  grip: { backgroundColor: colors.faint },
  top: { width: '100%', paddingLeft: MARGIN, paddingRight: 6 },
  body: { paddingHorizontal: MARGIN, gap: GAP },
}));

/**
 * An action sheet, open for as long as it is rendered. It is drawn outside the
 * navigator, so its children cannot use navigation hooks, and a render late, so
 * a text field takes no `value`: a phone would put the old text back at each key.
 */
export const Sheet = ({ title, onClose, children }) => {
  const t = useTranslator();
  const styles = useStyles();
  const { mode } = useTheme();
  const entrance = useEntrance();
  const { bottom } = useSafeAreaInsets();
  const navigation = useNavigation();
  useEffect(
    () => navigation.addListener('blur', onClose),
    [navigation, onClose],
  );
  useEffect(noteSheet, []);
  return (
    <Actionsheet isOpen onClose={onClose}>
      <Backdrop onPress={onClose} />
      <KeyboardAvoidingView behavior="padding" style={styles.aboveKeyboard}>
        <ActionsheetContent
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          animate={IN_PLACE}
          style={styles.sheet}
          {...entrance}>
          <ThemeProvider mode={mode}>
            <ActionsheetDragIndicatorWrapper>
              <ActionsheetDragIndicator style={styles.grip} />
            </ActionsheetDragIndicatorWrapper>
            <Row justify="space-between" style={styles.top}>
              <AppText
                role="heading"
                aria-level={2}
                variant="heading"
                numberOfLines={2}>
                {title}
              </AppText>
              <IconButton
                icon={X}
                tone="note"
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={styles.scroller}
              contentContainerStyle={[
                styles.body,
                { paddingBottom: bottom + GAP },
              ]}>
              {children}
            </ScrollView>
          </ThemeProvider>
        </ActionsheetContent>
      </KeyboardAvoidingView>
    </Actionsheet>
  );
};

/** A sheet of `{ icon, title, note, tone, onPress }`; a choice closes it. */
export const MenuSheet = ({ items, onClose, ...props }) => (
  <Sheet onClose={onClose} {...props}>
    <Column gap={0}>
      {items.map(({ icon, onPress, ...row }) => (
        <ListRow
          key={row.title}
          leading={icon && <Icon as={icon} tone={row.tone ?? 'accent'} />}
          trailing={false}
          onPress={() => {
            onClose();
            onPress();
          }}
          {...row}
        />
      ))}
    </Column>
  </Sheet>
);
