import Trash from 'lucide-react-native/icons/trash';
import { createContext, memo, use, useEffect, useRef, useState } from 'react';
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

// Swipeable is slow to render, so a reused row's parts reach past it.
const Parts = createContext(null);
const Part = ({ name }) => use(Parts)[name];

const Swiper = memo(({ ref, onSwiped }) => {
  const styles = useStyles();
  return (
    <Swipeable
      ref={ref}
      overshootRight={false}
      renderRightActions={() => (
        <View style={styles.tray}>
          <Part name="action" />
        </View>
      )}
      onSwipeableOpenStartDrag={() => onSwiped(true)}
      onSwipeableClose={() => onSwiped(false)}>
      <Part name="row" />
    </Swipeable>
  );
});

/** A song's row, drawn `as` a component, that a swipe offers to remove. */
export const SwipeToRemove = ({ as: Row, song, label, onRemove, style }) => {
  const styles = useStyles();
  const swiper = useRef();
  const shownId = useRef(song.id);
  const [isSwiped, setSwiped] = useState(false);

  // The list reuses a row for other songs, which must not come up swiped.
  useEffect(() => {
    if (isSwiped && shownId.current !== song.id) {
      swiper.current.reset();
      setSwiped(false);
    }
    shownId.current = song.id;
  }, [isSwiped, song.id]);

  const askToRemove = () => {
    swiper.current.close();
    onRemove(song);
  };
  const action = isSwiped && (
    <Touchable label={label} onPress={askToRemove} style={styles.action}>
      <Icon as={Trash} tone="onColor" />
      <AppText variant="label" tone="onColor">
        {label}
      </AppText>
    </Touchable>
  );
  const row = (
    <Row
      song={song}
      style={style}
      // With a mouse, the end of a swipe is also a click.
      {...(isSwiped && { onPress: () => {} })}
      accessibilityActions={[{ name: 'delete', label }]}
      onAccessibilityAction={askToRemove}
    />
  );
  return (
    <Parts value={{ action, row }}>
      <Swiper ref={swiper} onSwiped={setSwiped} />
    </Parts>
  );
};
