import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Layout';
import { COLUMN_WIDTH, MARGIN } from '../../config/theme';
import { useTheme } from '../../hooks/useTheme';

export const AXIS_WIDTH = 30;

const HEIGHT = 84;
const LABEL_HEIGHT = 16;
const LEVELS = [100, 50, 0];
const DOT_RADIUS = 4.5;
// The margins of the screen and of the card, and the axis.
const BESIDE_LINES = 4 * MARGIN + AXIS_WIDTH;

const styles = StyleSheet.create({
  axis: { width: AXIS_WIDTH, height: HEIGHT, justifyContent: 'space-between' },
  level: {
    marginRight: 6,
    fontSize: 12,
    lineHeight: LABEL_HEIGHT,
    textAlign: 'right',
  },
});

const yOf = (value) =>
  LABEL_HEIGHT / 2 + (1 - value / 100) * (HEIGHT - LABEL_HEIGHT);

const Lines = ({ runs, tone }) => {
  const { colors } = useTheme();
  // Measuring would cost a second render. The viewBox absorbs a small error.
  const width =
    Math.min(useWindowDimensions().width, COLUMN_WIDTH) - BESIDE_LINES;
  const points = runs.flat();
  const xOf = (point) =>
    DOT_RADIUS +
    (width - 2 * DOT_RADIUS) *
      (points.length > 1 ? points.indexOf(point) / (points.length - 1) : 0.5);
  const pathOf = (lines) =>
    lines
      .map((line) => line.map((point) => [xOf(point), yOf(point.value)]))
      .map((corners) => `M${corners.join(' ')}`)
      .join('');
  const dot = (point, radius) => (
    <Circle
      key={xOf(point)}
      cx={xOf(point)}
      cy={yOf(point.value)}
      r={radius}
      fill={colors[tone]}
    />
  );
  const pen = {
    fill: 'none',
    stroke: colors[tone],
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  };
  const gaps = runs.slice(1).map(([next], index) => [runs[index].at(-1), next]);
  return (
    <Svg
      width="100%"
      height={HEIGHT}
      viewBox={`0 0 ${width} ${HEIGHT}`}
      preserveAspectRatio="none">
      <Path
        d={LEVELS.map((level) => `M0,${yOf(level)}H${width}`).join('')}
        stroke={colors.line}
      />
      <Path {...pen} d={pathOf(gaps)} strokeDasharray="0.5 4" opacity={0.8} />
      <Path {...pen} d={pathOf(runs)} strokeWidth={2.5} />
      {runs.slice(0, -1).map((run) => run.length === 1 && dot(run[0], 2.75))}
      {runs.length > 0 && dot(runs.at(-1).at(-1), DOT_RADIUS)}
    </Svg>
  );
};

/**
 * Runs of `{ value }` from 0 to 100, evenly spaced. Only a trail of
 * faint dots crosses the gap between two runs.
 */
export const LineChart = (props) => (
  <Row gap={0}>
    <View style={styles.axis}>
      {LEVELS.map((level) => (
        <AppText
          key={level}
          tone="note"
          allowFontScaling={false}
          style={styles.level}>
          {level}
        </AppText>
      ))}
    </View>
    <Column fills>
      <Lines {...props} />
    </Column>
  </Row>
);
