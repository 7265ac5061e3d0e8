import { eightAtTime, timeOfEight } from '@unocho/core/beats';
import { range } from '@unocho/core/numbers';
import {
  dragEdge,
  EDGES,
  lengthOf,
  overlapsIn,
  sectionAt,
} from '@unocho/core/sections';
import { drawnSpan, sectionsIn, visibleSpan } from '@unocho/core/timeline';
import { createContext, use, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Band, Overlap } from './Band';
import { Handle } from './Handle';
import { LANE_HEIGHT } from './layout';

const NARROWEST_NAMED_PX = 42;

const styles = StyleSheet.create({
  lane: {
    marginTop: 'auto',
    height: LANE_HEIGHT,
    pointerEvents: 'box-none',
    // Without it, phones would lift the selected band above the playhead too.
    zIndex: 0,
  },
});

// As a prop, each edit would also render the gesture detector around the lane.
export const DraftContext = createContext(null);

/** The sections. A drag shows here alone, and becomes one edit as it ends. */
export const Lane = ({ viewport, song, gestures }) => {
  const draft = use(DraftContext);
  const view = useStore(viewport.copy);
  const [drag, setDrag] = useState(null);
  const { edit } = draft;
  const { eights } = draft.extent;
  const sections =
    drag && draft.selected
      ? dragEdge(draft.sections, draft.selected, drag.edge, drag.eight, eights)
      : draft.sections;
  const selected = sections.find(({ id }) => id === draft.selected?.id);
  const eightTimes = range(eights + 1).map((eight) =>
    timeOfEight(song.beatMap, eight),
  );

  const select = (section) => {
    if (section && !viewport.isHeld.get())
      edit({ type: 'select', id: section.id });
  };
  const selectAt = (ms) =>
    select(sectionAt(draft.sections, eightAtTime(song.beatMap, ms)));
  const drop = (dropped) => {
    setDrag(null);
    edit({ type: 'drag', ...dropped });
  };

  const drawn = sectionsIn(song.beatMap, drawnSpan(view), sections);
  const seen = sectionsIn(song.beatMap, visibleSpan(view), drawn);
  return (
    <View style={styles.lane}>
      {drawn.map((section) => (
        <Band
          key={section.id}
          viewport={viewport}
          song={song}
          section={section}
          isSeen={seen.includes(section)}
          isNamed={lengthOf(section) * view.eightPx >= NARROWEST_NAMED_PX}
          isSelected={section === selected}
          onSelect={select}
        />
      ))}
      {overlapsIn(sections).map((overlap) => (
        <Overlap key={overlap.second.id} song={song} overlap={overlap} />
      ))}
      {selected &&
        EDGES.map((edge) => (
          <Handle
            key={edge}
            viewport={viewport}
            view={view}
            gestures={gestures}
            eightTimes={eightTimes}
            section={selected}
            edge={edge}
            isDragged={drag?.edge === edge}
            onTap={selectAt}
            onStep={(step) => edit({ type: 'step', edge, step })}
            onDrag={setDrag}
            onDrop={drop}
          />
        ))}
    </View>
  );
};
