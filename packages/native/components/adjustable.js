const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEPS = { increment: 1, ArrowRight: 1, decrement: -1, ArrowLeft: -1 };

/**
 * The props that make a dragged view a slider for arrow keys and screen
 * readers too. They call `onStep` with -1 and 1.
 */
export const adjustable = ({ label, min = 0, max, now, text, onStep }) => {
  const step = (name) => STEPS[name] && onStep(STEPS[name]);
  return {
    accessible: true,
    role: 'slider',
    tabIndex: 0,
    'aria-label': label,
    'aria-valuemin': min,
    'aria-valuemax': max,
    'aria-valuenow': now,
    'aria-valuetext': text,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: (event) => step(event.nativeEvent.actionName),
    onKeyDown: ({ key }) => step(key),
  };
};
