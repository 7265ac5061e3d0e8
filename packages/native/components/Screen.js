import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, GAP, MARGIN, WIDE_COLUMN_WIDTH } from '../config/theme';
import { holdFocus, setPageTitle } from '../device/page';
import { useOverflow } from '../hooks/useOverflow';
import { themedStyles } from '../hooks/useTheme';
import { DockedPlayer } from './DockedPlayer';
import { Header } from './Header';
import { StorageNotice } from './StorageNotice';

const useStyles = themedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  wide: { maxWidth: WIDE_COLUMN_WIDTH },
  fills: { flex: 1 },
  content: { flexGrow: 1, padding: MARGIN, gap: GAP },
  notice: { paddingHorizontal: MARGIN, paddingTop: GAP },
  edge: { height: 1, marginTop: -1, backgroundColor: colors.line },
  footer: { padding: MARGIN, paddingTop: 8, gap: GAP },
}));

/**
 * A header, a centred column that scrolls, and a `footer` that stays under the
 * thumb. `isTab` marks a tab's first screen. With `scrolls={false}` the
 * children fill the column, margins included. `banner` replaces the header.
 * `hasNoControls` lets the keyboard focus the column itself, to scroll it.
 */
export const Screen = ({
  title,
  titleVariant,
  actions,
  isTab,
  hasBack,
  isWide,
  hasNoControls,
  hasDock = true,
  scrolls = true,
  banner,
  footer,
  scrollRef,
  children,
}) => {
  const styles = useStyles();
  const { bottom, left, right } = useSafeAreaInsets();
  const page = useRef();
  useFocusEffect(useCallback(() => holdFocus(page.current), []));
  useFocusEffect(useCallback(() => setPageTitle(title), [title]));
  const [overflows, measuring] = useOverflow();
  const column = [styles.column, isWide && styles.wide];
  const clearOfEdges = {
    paddingBottom: isTab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View ref={page} style={styles.page}>
      <KeyboardAvoidingView behavior="padding" style={styles.fills}>
        {!banner && (
          <Header
            title={title}
            titleVariant={titleVariant}
            hasBack={hasBack ?? !isTab}
            actions={actions}
            style={column}
          />
        )}
        <View role="main" style={[styles.fills, clearOfEdges]}>
          {!banner && <StorageNotice style={[column, styles.notice]} />}
          {scrolls ? (
            <ScrollView
              ref={scrollRef}
              {...(footer && measuring)}
              {...(hasNoControls && {
                tabIndex: 0,
                role: 'group',
                'aria-label': title,
              })}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ flexGrow: 1 }}>
              {banner}
              <View
                style={[
                  column,
                  styles.content,
                  footer && { paddingBottom: 4 },
                ]}>
                {children}
              </View>
            </ScrollView>
          ) : (
            <View style={[column, styles.fills]}>{children}</View>
          )}
          {footer && overflows && <View style={styles.edge} />}
          {footer && <View style={[column, styles.footer]}>{footer}</View>}
          {hasDock && <DockedPlayer />}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
};
