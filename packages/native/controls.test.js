import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { launch, press, wait } from './testing/launch';

const onAndroid = (...args) => Platform.OS === 'android' && test(...args);

const pressHardwareBack = async () => {
  act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  await wait(500);
};

const openLab = async () => {
  await launch();
  await press('Train', 'tab');
  await press(/Rhythm Lab/);
};

const typeLink = async (text) => {
  await launch();
  await press(/^Add a song/);
  await press('Link', 'radio');
  fireEvent.changeText(screen.getByLabelText('Link to the song'), text);
};

test('a screen reader steps the tempo, and a sheet takes a name', async () => {
  await openLab();
  const slider = await screen.findByRole('slider', { name: 'Tempo' });
  const bpm = slider.props['aria-valuenow'];
  fireEvent(slider, 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  expect(slider).toHaveAccessibilityValue({ text: `${bpm + 1}\u00a0BPM` });

  await press('Presets');
  fireEvent.changeText(screen.getByLabelText('Name for this mix'), 'Miércoles');
  await press('Save preset');
  expect(await screen.findByText('Saved as “Miércoles”')).toBeOnTheScreen();
});

test('an error is spoken as well as shown', async () => {
  await typeLink('not a link');
  await press('Save and mark the beats');
  const [spoken] = AccessibilityInfo.announceForAccessibility.mock.lastCall;
  expect(screen.getAllByRole('alert').at(-1)).toHaveTextContent(spoken);
});

onAndroid('Back closes a sheet, and not its screen', async () => {
  await openLab();
  await press('Presets');
  expect(screen.getByText('Save preset')).toBeOnTheScreen();
  await pressHardwareBack();
  expect(screen.queryByText('Save preset')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Rhythm Lab' })).toBeVisible();
});

onAndroid('Back asks before typing is lost, and Back again stays', async () => {
  await typeLink('https://youtu.be/abc');
  await pressHardwareBack();
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  await pressHardwareBack();
  expect(screen.queryByText('Leave without saving?')).toBeNull();
  expect(screen.getByDisplayValue('https://youtu.be/abc')).toBeVisible();
});
