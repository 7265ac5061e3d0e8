import { clamp } from '@unocho/core/numbers';
import { View } from 'react-native';
import { themedStyles } from '../../hooks/useTheme';

const useStyles = themedStyles(({ colors }) => ({
  mark: {
    position: 'absolute',
    width: 4,
    marginLeft: -2,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
}));

/** An upright line, a `share` of the way across a picture of a song. */
export const PlaceMark = ({ share, style }) => (
  <View
    style={[useStyles().mark, { left: `${clamp(share, 0, 1) * 100}%` }, style]}
  />
);
