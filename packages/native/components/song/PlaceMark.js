import { clamp } from '@unocho/core/numbers';
import { View } from 'react-native';
import { MOVING } from '../../device/motion';
import { themedStyles } from '../../hooks/useTheme';

const useStyles = themedStyles(({ colors }) => ({
  // As wide as the picture and slid along it, so that moving needs no layout.
  slide: {
    ...MOVING,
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

/** An upright line, a `share` of the way across a picture of a song. */
export const PlaceMark = ({ share, style }) => {
  const styles = useStyles();
  const translateX = `${clamp(share, 0, 1) * 100}%`;
  return (
    <View style={[styles.slide, { transform: [{ translateX }] }]}>
      <View style={[styles.mark, style]} />
    </View>
  );
};
