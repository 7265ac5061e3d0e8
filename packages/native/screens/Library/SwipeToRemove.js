import Trash from 'lucide-react-native/icons/trash';
import { useEffect, useRef, useState } from 'react';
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

/** A song's row, drawn `as` a component, that a swipe offers to remove. */
export const SwipeToRemove = ({ as: Row, song, label, onRemove, style }) => {
  const styles = useStyles();
  const row = useRef();
  const [swipedId, setSwipedId] = useState(null);
  const noteSwipe = useSteadyHandler(() => setSwipedId(song.id));
  // The list reuses a row for other songs, which must not come up swiped.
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
  const tray = () => (
    <View style={styles.tray}>
      {swipedId === song.id && (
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
      ref={row}
      overshootRight={false}
      renderRightActions={tray}
      onSwipeableOpenStartDrag={noteSwipe}
      onSwipeableClose={() => setSwipedId(null)}>
      <Row
        song={song}
        style={style}
        // In a browser, the touch that swipes or closes a row is also a click.
        {...(swipedId === song.id && { onPress: () => {} })}
        accessibilityActions={[{ name: 'delete', label }]}
        onAccessibilityAction={askToRemove}
      />
    </Swipeable>
  );
};
