import { timeOfEight } from '@unocho/core/beats';
import { lengthOf } from '@unocho/core/sections';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { adjustable } from '../../../components/adjustable';
import { AppText } from '../../../components/AppText';
import { GestureCover } from '../../../components/GestureCover';
import { PILL, TOUCH } from '../../../config/theme';
import { themedStyles } from '../../../hooks/useTheme';
import { useTranslator } from '../../../hooks/useTranslator';
import { LANE_HEIGHT } from './sizes';
import { useEdgeDrag } from './useEdgeDrag';
import { isInView, pxOf } from './viewport';

const GRIP_PX = 12;

const useStyles = themedStyles(({ colors }) => ({
  target: { position: 'absolute', top: 0, bottom: 0, width: TOUCH, zIndex: 3 },
  unseen: { display: 'none' },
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

/** One edge of the selected section, to drag from eight to eight. */
export const Handle = ({
  viewport,
  song,
  section,
  edge,
  eights,
  onStep,
  ...drag
}) => {
  const t = useTranslator();
  const styles = useStyles();
  const eight = section[edge];
  const ms = timeOfEight(song.beatMap, eight);
  const edgePx = useStore(viewport, (view) => pxOf(view, ms));
  const isSeen = useStore(viewport, (view) => isInView(view, ms));
  // The two targets of a narrow section move apart, and keep their size.
  const apartPx = useStore(
    viewport,
    ({ eightPx }) => Math.max(0, TOUCH - lengthOf(section) * eightPx) / 2,
  );
  const shiftPx = edge === 'endCount' ? apartPx : -apartPx;

  const targetPx = edgePx - TOUCH / 2 + shiftPx;
  const { gesture, isDragged } = useEdgeDrag({
    viewport,
    beatMap: song.beatMap,
    edgePx,
    targetPx,
    ...drag,
  });

  return (
    <View
      {...adjustable({
        label: t(`editor.timeline.${edge}`, { name: section.name }),
        max: eights,
        now: eight,
        text: t('count.eight', { eight }),
        onStep,
      })}
      style={[
        styles.target,
        { left: targetPx },
        !isSeen && !isDragged && styles.unseen,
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
