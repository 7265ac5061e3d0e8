import { StyleSheet } from 'react-native';
import { AppText } from './AppText';
import { IconBadge } from './Badge';
import { Column } from './Layout';
import { PillButton } from './PillButton';

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: 20,
  },
  text: { maxWidth: 340 },
  button: { marginTop: 8, minWidth: 200 },
});

/** `action` holds the props of its one button. */
export const EmptyState = ({ icon, title, text, action }) => (
  <Column style={styles.centre}>
    <IconBadge icon={icon} size={84} />
    <AppText role="heading" aria-level={2} variant="title" isCentred>
      {title}
    </AppText>
    {text && (
      <AppText tone="note" isCentred style={styles.text}>
        {text}
      </AppText>
    )}
    {action && <PillButton style={styles.button} {...action} />}
  </Column>
);
