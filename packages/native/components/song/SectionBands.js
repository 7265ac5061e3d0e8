import { clamp } from '@unocho/core/numbers';
import { sectionSpan, songLengthMs } from '@unocho/core/songs';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gradient } from '../../device/Gradient';

const SHEEN = { colors: ['#ffffff38', '#ffffff00'], locations: [0, 1] };
const SHEEN_FROM_HEIGHT = 24;

const styles = StyleSheet.create({
  // A grey that shows the unmapped stretches on any background.
  track: {
    position: 'absolute',
    inset: 0,
    marginHorizontal: 1,
    backgroundColor: '#a8a29e26',
  },
  slot: { position: 'absolute', top: 0, bottom: 0, paddingHorizontal: 1 },
  band: { flex: 1, minWidth: 1, overflow: 'hidden' },
});

// Memoised, so that an edit of a long map draws only the bands it changes.
const Band = memo(({ left, right, color, borderRadius, hasSheen }) => (
  <View style={[styles.slot, { left, right }]}>
    <View style={[styles.band, { borderRadius, backgroundColor: color }]}>
      {hasSheen && (
        <Gradient runsDown {...SHEEN} style={StyleSheet.absoluteFill} />
      )}
    </View>
  </View>
));

/** A song's map as coloured bands, each as wide as its section is long. */
export const SectionBands = memo(
  ({ song, height, lengthMs = songLengthMs(song), style }) => {
    const borderRadius = Math.min(6, height / 2.5);
    const percentAt = (ms) => clamp(ms / lengthMs, 0, 1) * 100;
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
  },
);
