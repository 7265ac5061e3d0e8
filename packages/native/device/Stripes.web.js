import { View } from 'react-native';

// LinearGradient would measure itself, which is slow in every row of a list.
export const Stripes = ({ colors, locations, style, ...props }) => {
  const stops = colors.map((color, at) => `${color} ${locations[at] * 100}%`);
  const backgroundImage = `linear-gradient(to right, ${stops})`;
  return <View style={[style, { backgroundImage }]} {...props} />;
};
