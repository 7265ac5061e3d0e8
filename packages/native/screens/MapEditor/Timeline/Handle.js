import { lengthOf } from '@unocho/core/sections';
import { isInView } from '@unocho/core/timeline';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { adjustable } from '../../../components/adjustable';
import { AppText } from '../../../components/AppText';
import { GestureCover } from '../../../components/GestureCover';
import { PILL, TOUCH } from '../../../config/theme';
import { useMeantTap } from '../../../hooks/useIsMeant';
import { themedStyles } from '../../../hooks/useTheme';
import { useTranslator } from '../../../hooks/useTranslator';
import { LANE_HEIGHT, percentOf } from './layout';
import { useEdgeDrag } from './useEdgeDrag';

const GRIP_PX = 12;

const useStyles = themedStyles(({ colors }) => ({
  target: { position: 'absolute', top: 0, bottom: 0, width: TOUCH, zIndex: 3 },
  unseen: { pointerEvents: 'none' },
  marks: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  grip: {
    width: GRIP_PX,
    height: 28,
    borderRadius: PILL,
    backgroundColor: colors.onColor,
    boxShadow: `0 0 0 1.5px ${colors.text}`,
  },
  flag: {
    position: 'absolute',
    bottom: LANE_HEIGHT + 4,
    width: TOUCH,
    paddingVertical: 2,
    borderRadius: PILL,
    backgroundColor: colors.text,
  },
}));

/**
 * One edge of the selected section, to drag from eight to eight. It covers a
 * part of the bands, so it passes a tap on as `onTap(ms)`.
 */
export const Handle = (props) => {
  const { view, eightTimes, section, edge, isDragged, onTap, onStep } = props;
  const t = useTranslator();
  const styles = useStyles();
  const eight = section[edge];
  const ms = eightTimes[eight];
  const isSeen = isDragged || isInView(view, ms);
  // The two targets of a narrow section move apart, and keep their size.
  const apartPx = Math.max(0, TOUCH - lengthOf(section) * view.eightPx) / 2;
  const shiftPx = edge === 'endCount' ? apartPx : -apartPx;
  const marginLeft = shiftPx - TOUCH / 2;

  const drag = useEdgeDrag(ms, props);
  const tapped = useMeantTap((x) =>
    onTap(ms + (marginLeft + x) / view.pxPerMs),
  );
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onStart((touch) => tapped(touch, touch.x));
  const gesture = Gesture.Race(drag, tap);

  return (
    <View
      {...adjustable({
        label: t(`editor.timeline.${edge}`, { name: section.name }),
        max: eightTimes.length - 1,
        now: eight,
        text: t('editor.timeline.after', { count: eight }),
        onStep,
      })}
      aria-hidden={!isSeen}
      tabIndex={isSeen ? 0 : -1}
      style={[
        styles.target,
        { left: percentOf(ms), marginLeft },
        !isSeen && styles.unseen,
      ]}>
      <View style={[styles.marks, { left: -shiftPx }]}>
        <View style={styles.grip} />
        {isDragged && (
          <View style={styles.flag}>
            <AppText
              variant="label"
              tone="page"
              isCentred
              allowFontScaling={false}>
              {eight}
            </AppText>
          </View>
        )}
      </View>
      <GestureCover gesture={gesture} />
    </View>
  );
};
