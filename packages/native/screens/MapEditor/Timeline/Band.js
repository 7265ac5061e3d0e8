import { sectionSpan } from '@unocho/core/songs';
import { xOfTime } from '@unocho/core/timeline';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { themedStyles } from '../../../hooks/useTheme';
import { useTranslator } from '../../../hooks/useTranslator';
import { boxOf } from './layout';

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
  // iOS draws text into a bitmap of its whole box, and a band can be screens wide.
  name: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingLeft: 11,
    pointerEvents: 'none',
  },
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

// It stays at the edge of the view once its band's start has scrolled past.
const Name = ({ viewport: { view }, startMs, name }) => {
  const styles = useStyles();
  const inView = useAnimatedStyle(() => ({
    transform: [{ translateX: Math.max(0, -xOfTime(view.get(), startMs)) }],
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
export const Band = ({
  viewport,
  song,
  section,
  isSeen,
  isNamed,
  isSelected,
  onSelect,
}) => {
  const t = useTranslator();
  const styles = useStyles();
  const { name, color, startCount: start, endCount: end } = section;
  const span = sectionSpan(song, section);
  return (
    <View
      aria-hidden={!isSeen}
      style={[styles.slot, isSelected && styles.inFront, boxOf(span)]}>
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
        {isNamed && (
          <Name viewport={viewport} startMs={span.startMs} name={name} />
        )}
      </Touchable>
    </View>
  );
};

/** A warning over the eights that two sections share. */
export const Overlap = ({ song, overlap }) => {
  const t = useTranslator();
  const styles = useStyles();
  const { startCount: start, endCount: end } = overlap;
  const box = boxOf(sectionSpan(song, overlap));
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
