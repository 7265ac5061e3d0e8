import { eightAtTime } from '@unocho/core/beats';
import { dragEdge, EDGES, overlapsIn, sectionAt } from '@unocho/core/sections';
import { sectionSpan } from '@unocho/core/songs';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useSteadyHandler } from '../../../hooks/useSteadyHandler';
import { themedStyles } from '../../../hooks/useTheme';
import { useTranslator } from '../../../hooks/useTranslator';
import { Handle } from './Handle';
import { LANE_HEIGHT } from './sizes';
import { Stretch } from './Stretch';
import { msOf } from './viewport';

const NEAR_PX = 256;
const NARROWEST_NAMED_PX = 42;

const useStyles = themedStyles(({ colors }) => ({
  lane: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: LANE_HEIGHT,
    pointerEvents: 'box-none',
  },
  band: { flex: 1, minWidth: 0, justifyContent: 'center', outlineOffset: -4 },
  name: { marginLeft: 11, pointerEvents: 'none' },
  selected: { zIndex: 1, borderWidth: 2, borderColor: colors.text },
  overlap: {
    zIndex: 2,
    alignItems: 'center',
    paddingTop: 1,
    borderWidth: 2,
    borderColor: colors.danger,
    // Clear enough for a name to be read through it.
    backgroundColor: `${colors.button}b3`,
    pointerEvents: 'none',
  },
}));

const Band = memo(({ viewport, song, section, isSelected, onSelect }) => {
  const t = useTranslator();
  const styles = useStyles();
  const { name, color, startCount: start, endCount: end } = section;
  const span = sectionSpan(song, section);
  const hasRoom = useStore(
    viewport,
    ({ pxPerMs }) =>
      (span.endMs - span.startMs) * pxPerMs >= NARROWEST_NAMED_PX,
  );
  return (
    <Stretch
      viewport={viewport}
      style={[{ backgroundColor: color }, isSelected && styles.selected]}
      {...span}>
      <Touchable
        label={t('editor.timeline.section', { name, start, end })}
        aria-current={isSelected}
        onPress={() => onSelect(section)}
        style={styles.band}>
        {hasRoom && (
          <AppText
            variant="label"
            tone="onColor"
            numberOfLines={1}
            style={styles.name}>
            {name}
          </AppText>
        )}
      </Touchable>
    </Stretch>
  );
});

const Overlap = ({ viewport, song, overlap }) => {
  const t = useTranslator();
  const styles = useStyles();
  const { startCount: start, endCount: end } = overlap;
  return (
    <Stretch
      viewport={viewport}
      style={styles.overlap}
      {...sectionSpan(song, overlap)}>
      <View
        accessible
        role="img"
        aria-label={t('editor.timeline.overlap', { start, end })}>
        <Icon as={TriangleAlert} tone="onColor" size={14} />
      </View>
    </Stretch>
  );
};

// Well past the view, since a browser ends a drag whose target is removed.
const sectionsNear = (view, beatMap, sections) => {
  const page = Math.round(view.scrollPx / NEAR_PX) * NEAR_PX;
  const [first, last] = [page - NEAR_PX, page + view.width + NEAR_PX].map(
    (px) => eightAtTime(beatMap, msOf(view, px)),
  );
  return sections.filter(
    ({ startCount, endCount }) => endCount > first && startCount <= last,
  );
};

/** The sections. A drag shows here alone, and becomes one edit as it ends. */
export const Lane = ({ viewport, song, draft, scroll }) => {
  const styles = useStyles();
  const [drag, setDrag] = useState(null);
  const { eights } = draft.extent;
  const sections =
    drag && draft.selected
      ? dragEdge(draft.sections, draft.selected, drag.edge, drag.eight, eights)
      : draft.sections;
  const selected = sections.find(({ id }) => id === draft.selected?.id);
  const near = useStore(
    viewport,
    useShallow((view) => sectionsNear(view, song.beatMap, sections)),
  );
  const select = useSteadyHandler((section) => {
    if (section && !viewport.getState().isHeld) draft.select(section);
  });

  return (
    <View style={styles.lane}>
      {near.map((section) => (
        <Band
          key={section.id}
          viewport={viewport}
          song={song}
          section={section}
          isSelected={section === selected}
          onSelect={select}
        />
      ))}
      {overlapsIn(sections).map((overlap) => (
        <Overlap
          key={overlap.second.id}
          viewport={viewport}
          song={song}
          overlap={overlap}
        />
      ))}
      {selected &&
        EDGES.map((edge) => (
          <Handle
            key={edge}
            viewport={viewport}
            scroll={scroll}
            song={song}
            section={selected}
            edge={edge}
            eights={eights}
            onTap={(eight) => select(sectionAt(sections, eight))}
            onStep={(step) => draft.step(edge, step)}
            onDrag={(eight) => setDrag({ edge, eight })}
            onDrop={(eight) => {
              setDrag(null);
              draft.drag(edge, eight);
            }}
          />
        ))}
    </View>
  );
};
