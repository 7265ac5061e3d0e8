import { clamp } from '@unocho/core/numbers';
import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useState } from 'react';
import { Animated, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useSteadyHandler } from '../../hooks/useSteadyHandler';
import { themedStyles } from '../../hooks/useTheme';

const TRAY_WIDTH = 92;
const SWIPE_SLOP = 10;
// A flick counts for as far as it would go in this time.
const FLICK_SECONDS = 0.05;
// The native driver would leave a reused row's press area where it had slid to.
const SETTLING = { duration: 160, useNativeDriver: false };

const useStyles = themedStyles(({ colors }) => ({
  window: { overflow: 'hidden' },
  action: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: TRAY_WIDTH,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.button,
  },
}));

/**
 * A song's row, drawn `as` a component, that a swipe offers to remove. The
 * gesture library's own Swipeable takes longer to draw than the row in it.
 */
export const SwipeToRemove = ({ as: Row, song, label, onRemove, style }) => {
  const styles = useStyles();
  const [shift] = useState(() => new Animated.Value(0));
  const [swipe, setSwipe] = useState(null);
  // The list reuses a row for other songs, which must not come up swiped.
  if (swipe && swipe.songId !== song.id) setSwipe(null);
  const isSwiped = swipe !== null;
  useEffect(() => {
    if (isSwiped) return () => shift.setValue(0);
  }, [isSwiped, shift]);

  const restX = swipe?.restX ?? 0;
  const settle = (toValue) => {
    const sliding = { songId: song.id, restX: toValue };
    setSwipe(sliding);
    Animated.timing(shift, { ...SETTLING, toValue }).start(
      ({ finished }) =>
        finished && setSwipe(toValue ? { ...sliding, isAtRest: true } : null),
    );
  };
  const begin = useSteadyHandler(() => setSwipe({ songId: song.id, restX }));
  const follow = useSteadyHandler(({ translationX }) =>
    shift.setValue(clamp(restX + translationX, -TRAY_WIDTH, 0)),
  );
  const letGo = useSteadyHandler(({ translationX, velocityX }) => {
    const x = restX + translationX + velocityX * FLICK_SECONDS;
    settle(x < -TRAY_WIDTH / 2 ? -TRAY_WIDTH : 0);
  });
  const [gesture] = useState(() =>
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
      .onStart(begin)
      .onUpdate(follow)
      .onEnd(letGo),
  );

  const askToRemove = () => {
    settle(0);
    onRemove(song);
  };
  return (
    <View style={styles.window}>
      {isSwiped && (
        <Touchable label={label} onPress={askToRemove} style={styles.action}>
          <Icon as={Trash} tone="onColor" />
          <AppText variant="label" tone="onColor">
            {label}
          </AppText>
        </Touchable>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={{ transform: [{ translateX: shift }] }}>
          <Row
            song={song}
            style={style}
            // With a mouse, the end of a swipe is also a click.
            {...(isSwiped && { onPress: () => swipe.isAtRest && settle(0) })}
            accessibilityActions={[{ name: 'delete', label }]}
            onAccessibilityAction={askToRemove}
          />
        </Animated.View>
      </GestureDetector>
    </View>
  );
};
