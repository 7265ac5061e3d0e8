import { clamp } from '@unocho/core/numbers';
import { sectionSpan, songLengthMs } from '@unocho/core/songs';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../device/Gradient';

const SHEEN = {
  colors: ['#ffffff38', '#ffffff00'],
  locations: [0, 1],
  runsDown: true,
};
const SHEEN_FROM_HEIGHT = 24;

const styles = StyleSheet.create({
  // A grey that shows the unmapped stretches on any background.
  track: {
    position: 'absolute',
    inset: 0,
    marginHorizontal: 1,
    backgroundColor: '#a8a29e26',
  },
  band: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: 1,
    marginHorizontal: 1,
    overflow: 'hidden',
  },
});

const Band = ({ left, right, color, borderRadius, hasSheen }) => {
  const style = [
    styles.band,
    { left, right, borderRadius, backgroundColor: color },
  ];
  return hasSheen ? (
    <Gradient {...SHEEN} style={style} />
  ) : (
    <View style={style} />
  );
};

/** A song's map as coloured bands, each as wide as its section is long. */
export const SectionBands = ({ song, height, lengthMs, style }) => {
  const borderRadius = Math.min(6, height / 2.5);
  const totalMs = lengthMs ?? songLengthMs(song);
  const percentAt = (ms) => clamp(ms / totalMs, 0, 1) * 100;
  return (
    <View aria-hidden style={[{ height }, style]}>
      <View style={[styles.track, { borderRadius }]} />
      {song.sections.map((section) => {
        const { startMs, endMs } = sectionSpan(song, section);
        return (
          <Band
            key={section.id}
            left={`${percentAt(startMs)}%`}
            right={`${100 - percentAt(endMs)}%`}
            color={section.color}
            borderRadius={borderRadius}
            hasSheen={height >= SHEEN_FROM_HEIGHT}
          />
        );
      })}
    </View>
  );
};
