import { endsDoublePress } from './doublePress';

const TAP_SLOP = 10;

let tapStart = null;

const distanceTo = ({ pageX, pageY }) =>
  Math.hypot(pageX - tapStart.pageX, pageY - tapStart.pageY);

const onTouchStart = ({ touches }) => {
  const [{ pageX, pageY }] = touches;
  tapStart = touches.length === 1 ? { pageX, pageY } : null;
};

const onTouchMove = ({ touches: [touch] }) => {
  if (tapStart && distanceTo(touch) > TAP_SLOP) tapStart = null;
};

// react-native-web ignores a real mouse until the acted one has let go.
const endMouseAct = () =>
  document.body.dispatchEvent(new MouseEvent('mouseup', { bubbles: true }));

export const onRelease = (press) => ({
  onPress: ({ currentTarget, detail }) => press(currentTarget, detail === 2),
  onTouchStart,
  onTouchMove,
  // As on a phone. A browser would first act out a mouse, and only then click.
  onTouchEnd: (event) => {
    // A touch that stops a scroll cannot be cancelled, and is no press.
    if (!tapStart || !event.cancelable) return;
    const touch = { ...tapStart, timestamp: event.timeStamp };
    tapStart = null;
    event.preventDefault();
    setTimeout(endMouseAct);
    // A click would have taken the focus, and with it a text field's keyboard.
    if (document.activeElement.matches('input')) event.currentTarget.focus();
    press(event.currentTarget, endsDoublePress(touch));
  },
});
