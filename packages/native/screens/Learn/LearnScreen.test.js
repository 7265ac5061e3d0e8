import { act, screen } from '@testing-library/react-native';
import { updateProfile } from '../../stores/profile';
import { launch, press } from '../../testing/launch';

test('Learn leaves a dance that was dropped', async () => {
  await launch({ profile: { danceFocus: ['salsa', 'bachata'] } });
  await press('Learn', 'tab');
  await press('Bachata', 'radio');
  expect(screen.getByText('Bachata path')).toBeOnTheScreen();
  await act(() => updateProfile({ danceFocus: ['salsa'] }));
  expect(screen.getByText('Salsa path')).toBeOnTheScreen();
});

test('before a purchase, the Store says that lessons open in order', async () => {
  await launch();
  await press('Learn', 'tab');
  await press(/Find 2 and 6/);
  expect(await screen.findByText(/Lessons open in order/)).toBeOnTheScreen();
});
