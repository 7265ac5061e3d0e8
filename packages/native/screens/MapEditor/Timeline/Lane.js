import { eightAtTime } from '@unocho/core/beats';
import { dragEdge, EDGES, overlapsIn, sectionAt } from '@unocho/core/sections';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useSteadyHandler } from '../../../hooks/useSteadyHandler';
import { Band, Overlap } from './Band';
import { Handle } from './Handle';
import { LANE_HEIGHT } from './sizes';
import { msOf } from './viewport';

const NEAR_PX = 256;

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: LANE_HEIGHT,
    pointerEvents: 'box-none',
  },
});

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
export const Lane = ({ viewport, scroller, song, draft, scroll }) => {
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
          scroller={scroller}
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
