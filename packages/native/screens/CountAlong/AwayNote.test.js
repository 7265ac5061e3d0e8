import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AwayNote } from './AwayNote';

test('only an iPhone says what stops outside the app', () => {
  render(<AwayNote />);
  expect(screen.queryAllByText(/^Outside Unocho/)).toHaveLength(
    Platform.OS === 'ios' ? 1 : 0,
  );
});
