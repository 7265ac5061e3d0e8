import Svg, { Path } from 'react-native-svg';

const LEAST_HEIGHT = 0.03;

/** Peaks from 0 to 1 as mirrored bars, stretched to the width. */
export const Waveform = ({ bars, color, height }) => {
  const strokes = Array.from(bars, (peak, index) => {
    const reach = Math.max(peak, LEAST_HEIGHT).toFixed(2);
    return `M${index + 0.5} -${reach}V${reach}`;
  });
  return (
    <Svg
      aria-hidden
      width="100%"
      height={height}
      viewBox={`0 -1 ${bars.length} 2`}
      preserveAspectRatio="none">
      <Path d={strokes.join('')} stroke={color} strokeWidth={0.55} />
    </Svg>
  );
};
