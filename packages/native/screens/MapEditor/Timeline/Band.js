import { sectionSpan } from '@unocho/core/songs';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { themedStyles } from '../../../hooks/useTheme';
import { useTranslator } from '../../../hooks/useTranslator';
import { boxOf, pxOf } from './viewport';

const NARROWEST_NAMED_PX = 42;

const useStyles = themedStyles(({ colors }) => ({
  slot: { position: 'absolute', top: 0, bottom: 0, paddingHorizontal: 1 },
  inFront: { zIndex: 1 },
  band: {
    flex: 1,
    minWidth: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 8,
    outlineOffset: -4,
  },
  name: { marginLeft: 11, pointerEvents: 'none' },
  selected: { borderWidth: 2, borderColor: colors.text },
  overlap: {
    zIndex: 2,
    alignItems: 'center',
    paddingTop: 1,
    overflow: 'hidden',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.danger,
    // Clear enough for a name to be read through it.
    backgroundColor: `${colors.button}b3`,
    pointerEvents: 'none',
  },
}));

const useBox = (viewport, span) =>
  useStore(
    viewport,
    useShallow((view) => boxOf(view, span)),
  );

// It stays at the edge of the view once its band's start has scrolled past.
const Name = ({ scroller: { view, scrollPx }, startMs, name }) => {
  const styles = useStyles();
  const inView = useAnimatedStyle(() => ({
    transform: [
      { translateX: Math.max(0, scrollPx.get() - pxOf(view.get(), startMs)) },
    ],
  }));
  return (
    <Animated.View style={[styles.name, inView]}>
      <AppText variant="label" tone="onColor" numberOfLines={1}>
        {name}
      </AppText>
    </Animated.View>
  );
};

/** A section on the timeline. */
export const Band = memo(
  ({ viewport, scroller, song, section, isSelected, onSelect }) => {
    const t = useTranslator();
    const styles = useStyles();
    const { name, color, startCount: start, endCount: end } = section;
    const span = sectionSpan(song, section);
    const box = useBox(viewport, span);
    const isSeen = useStore(
      viewport,
      ({ scrollPx, width }) =>
        box.left < scrollPx + width && box.left + box.width > scrollPx,
    );
    return (
      <View
        aria-hidden={!isSeen}
        style={[styles.slot, isSelected && styles.inFront, box]}>
        <Touchable
          label={t('editor.timeline.section', { name, start, end })}
          aria-current={isSelected}
          tabIndex={isSeen ? 0 : -1}
          onPress={() => onSelect(section)}
          style={[
            styles.band,
            { backgroundColor: color },
            isSelected && styles.selected,
          ]}>
          {box.width >= NARROWEST_NAMED_PX && (
            <Name scroller={scroller} startMs={span.startMs} name={name} />
          )}
        </Touchable>
      </View>
    );
  },
);

/** A warning over the eights that two sections share. */
export const Overlap = ({ viewport, song, overlap }) => {
  const t = useTranslator();
  const styles = useStyles();
  const { startCount: start, endCount: end } = overlap;
  const box = useBox(viewport, sectionSpan(song, overlap));
  return (
    <View
      accessible
      role="img"
      aria-label={t('editor.timeline.overlap', { start, end })}
      style={[styles.slot, styles.overlap, box]}>
      <Icon as={TriangleAlert} tone="onColor" size={14} />
    </View>
  );
};
