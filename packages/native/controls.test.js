import { LISTENING_CLICKS, timeOfClick } from '@unocho/core/calibration';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native';
import { useProfile } from './stores/profile';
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

test('one more tap after calibration does not replace what was measured', async () => {
  await launch();
  await press('Settings', 'tab');
  await press(/Sound delay/);
  await press('Measure by tapping');
  const touch = () => ({
    nativeEvent: { timestamp: performance.now(), pageX: 187, pageY: 450 },
  });
  const pad = () => screen.queryByRole('button', { name: /^Tap / });
  await wait(timeOfClick(LISTENING_CLICKS) + 40);
  while (pad()) {
    fireEvent(pad(), 'responderStart', touch());
    await wait(timeOfClick(1) - timeOfClick(0));
  }
  const { latencyMs } = useProfile.getState();
  const chip = screen.getByRole('radio', { name: /^150\sms/ });
  fireEvent.press(chip, touch());
  expect(useProfile.getState().latencyMs).toBe(latencyMs);
  expect(latencyMs).not.toBe(150);

  await wait(2000);
  fireEvent.press(chip, touch());
  expect(useProfile.getState().latencyMs).toBe(150);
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
