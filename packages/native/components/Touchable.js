import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { TOUCH } from '../config/theme';
import { eventTimeMs } from '../device/eventTime';
import { useIsMeant } from '../hooks/useIsMeant';
import { useSteadyHandler } from '../hooks/useSteadyHandler';

const styles = StyleSheet.create({
  // In a browser, a press would otherwise begin to select the label.
  target: { minHeight: TOUCH, minWidth: TOUCH, userSelect: 'none' },
  timed: { cursor: 'pointer', touchAction: 'manipulation' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.4 },
});

const ACTIVATE = [{ name: 'activate' }];

// A browser's click has a `timeStamp`, and no `detail` if a key caused it.
const tapOf = ({ pageX, pageY, timeStamp, timestamp = timeStamp, detail }) =>
  timestamp === undefined || detail === 0
    ? {}
    : { x: pageX, y: pageY, atMs: eventTimeMs(timestamp) };

// Pressable reports a touch late, and misses a second finger.
const TimedPressable = ({ onTap, purpose, disabled, style, ...props }) => {
  const isMeant = useIsMeant(purpose);
  const [pressed, setPressed] = useState(false);
  const onTouchDown = ({ nativeEvent }) => {
    setPressed(true);
    const tap = { ...tapOf(nativeEvent), isTimed: true };
    if (isMeant(tap)) onTap(tap.atMs);
  };
  const onKeyDown = (event) => {
    if (disabled || event.repeat || !['Enter', ' '].includes(event.key)) return;
    event.preventDefault();
    onTap(eventTimeMs(event.timeStamp));
  };
  return (
    <View
      accessible
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled}
      accessibilityActions={ACTIVATE}
      onAccessibilityAction={() => !disabled && onTap(performance.now())}
      onKeyDown={onKeyDown}
      onStartShouldSetResponder={() => !disabled}
      onResponderStart={onTouchDown}
      onResponderEnd={() => setPressed(false)}
      onResponderTerminate={() => setPressed(false)}
      style={[styles.timed, style({ pressed })]}
      {...props}
    />
  );
};

// With steady handlers, a new `onPress` alone does not render the Pressable.
const ReleasedPressable = ({ onPress, purpose, role, disabled, ...props }) => {
  const isMeant = useIsMeant(purpose);
  const press = useSteadyHandler((event) => {
    if (isMeant(tapOf(event?.nativeEvent ?? {}))) onPress();
  });
  // On web, Pressable answers the space bar only as a button.
  const pressOnSpace = useSteadyHandler((event) => {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  });
  return (
    <Pressable
      role={role}
      disabled={disabled}
      onKeyDown={pressOnSpace}
      onPress={press}
      {...props}
    />
  );
};

/**
 * What every control is made of. `onPress` fires on release. Where timing
 * matters, `onTap(atMs)` fires at touch-down, with the touch's own time.
 * Neither fires if the control has just appeared under a tapping finger, or has
 * just changed its `purpose`, which is its label unless another is given.
 */
export const Touchable = ({
  label,
  purpose = label,
  role = 'button',
  isDisabled,
  style,
  ...props
}) => {
  const Control = props.onTap ? TimedPressable : ReleasedPressable;
  return (
    <Control
      role={role}
      aria-label={label}
      purpose={purpose}
      disabled={isDisabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...props}
    />
  );
};
