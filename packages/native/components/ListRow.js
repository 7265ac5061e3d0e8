import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { roomForText } from '../config/largeText';
import { GAP, TOUCH } from '../config/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Note } from './Note';
import { Touchable } from './Touchable';

const styles = StyleSheet.create({
  main: {
    ...roomForText(110),
    minHeight: 52,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
  },
  withControl: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    paddingVertical: 4,
  },
  besideControl: { minHeight: TOUCH, paddingVertical: 8 },
});

/**
 * A bold title over a grey note. `trailing` is part of the row, and replaces
 * its chevron; `control` is a button or switch of its own beside it.
 */
export const ListRow = ({
  leading,
  title,
  note,
  tone,
  lines,
  trailing,
  control,
  children,
  style,
  ...props
}) => {
  const Main = props.onPress ? Touchable : View;
  const hasChevron = props.onPress && !control;
  return (
    <Row gap={8} rowGap={0} style={[control && styles.withControl, style]}>
      <Main style={[styles.main, control && styles.besideControl]} {...props}>
        {leading}
        <Column fills gap={0}>
          <AppText variant="strong" tone={tone} numberOfLines={lines}>
            {title}
          </AppText>
          {note ? <Note numberOfLines={lines}>{note}</Note> : null}
          {children}
        </Column>
        {trailing ??
          (hasChevron && <Icon as={ChevronRight} tone="faint" size={20} />)}
      </Main>
      {control}
    </Row>
  );
};
