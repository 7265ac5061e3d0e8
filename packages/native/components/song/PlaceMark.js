import { clamp } from '@unocho/core/numbers';
import { useLayoutEffect, useRef } from 'react';
import { View } from 'react-native';
import { Shifted } from '../../device/Shifted';
import { themedStyles } from '../../hooks/useTheme';
import { onPositionChange } from '../../playback/positionChanges';

// About a point each, and few enough that a whole song's line seldom moves.
const STOPS = 500;

const useStyles = themedStyles(({ colors }) => ({
  // As wide as the picture and slid along it, so that moving needs no layout.
  slide: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    right: '100%',
    width: '100%',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  mark: {
    position: 'absolute',
    left: '100%',
    width: 4,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
}));

/**
 * An upright line, `readShare()` of the way across a picture of a song. While
 * `isMoving`, that is read on every frame.
 */
export const PlaceMark = ({ readShare, isMoving, style }) => {
  const styles = useStyles();
  const slide = useRef();
  useLayoutEffect(() => {
    let shown;
    const follow = () => {
      const stop = Math.round(clamp(readShare(), 0, 1) * STOPS);
      if (stop !== shown) slide.current.shiftTo((shown = stop) / STOPS);
    };
    follow();
    return onPositionChange(follow, isMoving);
  }, [readShare, isMoving]);
  return (
    <Shifted ref={slide} style={styles.slide}>
      <View style={[styles.mark, style]} />
    </Shifted>
  );
};
