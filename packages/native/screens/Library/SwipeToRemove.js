import Trash from 'lucide-react-native/icons/trash';
import { createContext, useContext, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useSteadyHandler } from '../../hooks/useSteadyHandler';
import { themedStyles } from '../../hooks/useTheme';

const useStyles = themedStyles(({ colors }) => ({
  tray: { width: 92, backgroundColor: colors.button },
  action: { flex: 1, gap: 2, alignItems: 'center', justifyContent: 'center' },
}));

// A swipeable is slow to render. Its content reaches it by context, so that it
// is left alone when the list reuses the row for another song.
const Parts = createContext();
const Part = ({ name }) => useContext(Parts)[name];

/** A song's row, drawn `as` a component, that a swipe offers to remove. */
export const SwipeToRemove = ({ as: Row, song, label, onRemove, style }) => {
  const styles = useStyles();
  const row = useRef();
  const [swipedId, setSwipedId] = useState(null);
  const noteSwipe = useSteadyHandler(() => setSwipedId(song.id));
  // A reused row must not come up swiped.
  const isReused = swipedId !== null && swipedId !== song.id;
  useEffect(() => {
    if (!isReused) return;
    row.current.reset();
    row.current.close();
  }, [isReused]);

  const askToRemove = () => {
    row.current.close();
    onRemove(song);
  };
  const isSwiped = swipedId === song.id;
  const tray = (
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
  const front = (
    <Row
      song={song}
      style={style}
      // In a browser, the touch that swipes or closes a row is also a click.
      {...(isSwiped && { onPress: () => {} })}
      accessibilityActions={[{ name: 'delete', label }]}
      onAccessibilityAction={askToRemove}
    />
  );
  return (
    <Parts value={{ tray, front }}>
      <Swipeable
        ref={row}
        overshootRight={false}
        renderRightActions={() => <Part name="tray" />}
        onSwipeableOpenStartDrag={noteSwipe}
        onSwipeableClose={() => setSwipedId(null)}>
        <Part name="front" />
      </Swipeable>
    </Parts>
  );
};
