import { AppText } from '@unocho/native/components/AppText';
import { Card } from '@unocho/native/components/Card';
import { PillButton } from '@unocho/native/components/PillButton';
import { ThemeProvider } from '@unocho/native/hooks/useTheme';
import { Modal, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { standInWords } from '../words';

const STATUSES = ['ok', 'declined', 'unavailable', 'cancelled'];

const styles = StyleSheet.create({
  backdrop: {
    flex: 1,
    padding: 16,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: '#00000099',
  },
  sheet: { width: '100%', maxWidth: 420, padding: 20 },
});

const usePayment = create(() => ({ answer: null }));

export const askForStatus = () =>
  new Promise((answer) => usePayment.setState({ answer })).finally(() =>
    usePayment.setState({ answer: null }),
  );

/** Opens where a real store would show its payment sheet. */
export const PaymentSheet = () => {
  const { answer } = usePayment();
  if (!answer) return null;
  const words = standInWords().billing;
  return (
    <ThemeProvider>
      <Modal
        transparent
        aria-label={words.title}
        onRequestClose={() => answer('cancelled')}>
        <View style={styles.backdrop}>
          <Card style={styles.sheet}>
            <AppText variant="title">{words.title}</AppText>
            <AppText tone="note">{words.text}</AppText>
            {STATUSES.map((status) => (
              <PillButton
                key={status}
                kind={status === 'ok' ? 'solid' : 'outline'}
                label={words[status]}
                onPress={() => answer(status)}
              />
            ))}
          </Card>
        </View>
      </Modal>
    </ThemeProvider>
  );
};
