import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { themedStyles } from '../../hooks/useTheme';

const useStyles = themedStyles(({ colors }) => ({
  tray: { width: 92, backgroundColor: colors.button },
  action: { flex: 1, gap: 2, alignItems: 'center', justifyContent: 'center' },
}));

/** A song's row, drawn `as` a component, that a swipe offers to remove. */
export const SwipeToRemove = ({ as: Row, song, label, onRemove, style }) => {
  const styles = useStyles();
  const swipeable = useRef();
  const [swipedId, setSwipedId] = useState(null);
  const isSwiped = swipedId === song.id;

  // The list reuses a row for other songs, which must not come up swiped.
  useEffect(() => {
    if (swipedId === null || isSwiped) return;
    swipeable.current.reset();
    setSwipedId(null);
  }, [swipedId, isSwiped]);

  const askToRemove = () => {
    swipeable.current.close();
    onRemove(song);
  };
  const tray = () => (
    <View style={styles.tray}>
      {isSwiped && (
        <Touchable label={label} onPress={askToRemove} style={styles.action}>
          <Icon as={Trash} tone="onColor" />
          <AppText variant="label" tone="onColor">
            {label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      renderRightActions={tray}
      onSwipeableOpenStartDrag={() => setSwipedId(song.id)}
      onSwipeableClose={() => setSwipedId(null)}>
      <Row
        song={song}
        style={style}
        // With a mouse, the end of a swipe is also a click.
        {...(isSwiped && { onPress: () => {} })}
        accessibilityActions={[{ name: 'delete', label }]}
        onAccessibilityAction={askToRemove}
      />
    </Swipeable>
  );
};
