import { Progress, ProgressFilledTrack } from '@gluestack-ui/themed';
import { clamp, range } from '@unocho/core/numbers';
import { useTheme } from '../hooks/useTheme';
import { Row } from './Layout';

/** What tells a screen reader that a view shows progress. */
export const progressProps = (label, share) => ({
  accessible: true,
  role: 'progressbar',
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': 100,
  'aria-valuenow': Math.floor(share * 100),
});

// The bar speaks for its parts, and none of them takes the keyboard.
const Part = ({ share, height }) => {
  const { colors } = useTheme();
  return (
    <Progress
      aria-hidden
      tabIndex={null}
      value={100 * share}
      style={{ height, backgroundColor: colors.line }}>
      <ProgressFilledTrack style={{ backgroundColor: colors.accent }} />
    </Progress>
  );
};

/** A bar in equal `parts`, filled to `share`. With no label it is decoration. */
export const ProgressBar = ({ label, share, parts = 1, height = 6, style }) => (
  <Row
    gap={4}
    style={style}
    {...(label ? progressProps(label, share) : { 'aria-hidden': true })}>
    {range(parts).map((part) => (
      <Part
        key={part}
        share={clamp(share * parts - part, 0, 1)}
        height={height}
      />
    ))}
  </Row>
);
