import { View } from 'react-native';

// LinearGradient would measure itself, which is slow where there are many.
export const Gradient = ({ colors, locations, runsDown, style, ...props }) => {
  const stops = colors.map((color, at) => `${color} ${locations[at] * 100}%`);
  const backgroundImage = `linear-gradient(to ${runsDown ? 'bottom' : 'right'}, ${stops})`;
  return <View style={[style, { backgroundImage }]} {...props} />;
};
