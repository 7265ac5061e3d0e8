import { timeOfEight } from '@unocho/core/beats';
import { canStepEdge, EDGES, formatLength } from '@unocho/core/sections';
import { formatTime, joinFacts } from '@unocho/core/songs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { GroupTitle } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Note } from '../../components/Note';
import { Stepper } from '../../components/Stepper';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useTranslator } from '../../hooks/useTranslator';
import { NamePicker } from './NamePicker';

const styles = StyleSheet.create({
  top: { marginTop: -12, marginBottom: -10, marginRight: -10 },
  title: { flex: 1 },
});

const EdgeStepper = ({ song, edge, eight, canLower, canRaise, edit }) => {
  const t = useTranslator();
  const label = t(`editor.edges.${edge}`);
  // An edge is numbered by the eights before it. There is no "eight 0".
  const caption = useIsNarrow() ? 'after' : 'eightsIn';
  // A song may end partway through its last eight.
  const ms = Math.min(
    timeOfEight(song.beatMap, eight),
    song.durationMs ?? Infinity,
  );
  return (
    <Column fills gap={4}>
      <Note>{joinFacts(label, formatTime(ms))}</Note>
      <Stepper
        label={label}
        caption={t(`editor.section.${caption}`)}
        text={eight}
        canLower={canLower}
        canRaise={canRaise}
        onStep={(step) => edit({ type: 'step', edge, step })}
      />
    </Column>
  );
};

/** The selected section: its name, its edges, and the way to its neighbours. */
export const SectionCard = ({ song, draft }) => {
  const t = useTranslator();
  const { sections, selected, extent, edit } = draft;
  const title = draft.suggested.includes(selected) ? 'suggested' : 'title';
  return (
    <Card gap={8}>
      <Row gap={0} style={styles.top}>
        <GroupTitle style={styles.title}>
          {t(`editor.section.${title}`, {
            length: formatLength(song, selected),
          })}
        </GroupTitle>
        <IconButton
          icon={ChevronLeft}
          tone="note"
          label={t('editor.section.previous')}
          isDisabled={selected === sections[0]}
          onPress={() => edit({ type: 'selectNeighbour', step: -1 })}
        />
        <IconButton
          icon={ChevronRight}
          tone="note"
          label={t('editor.section.next')}
          isDisabled={selected === sections.at(-1)}
          onPress={() => edit({ type: 'selectNeighbour', step: 1 })}
        />
        <IconButton
          icon={Trash}
          tone="note"
          label={t('editor.section.delete')}
          purpose={selected.id}
          onPress={() => edit({ type: 'remove' })}
        />
      </Row>
      <Row>
        {EDGES.map((edge) => (
          <EdgeStepper
            key={edge}
            edge={edge}
            eight={selected[edge]}
            song={song}
            canLower={canStepEdge(selected, edge, -1, extent.eights)}
            canRaise={canStepEdge(selected, edge, 1, extent.eights)}
            edit={edit}
          />
        ))}
      </Row>
      <NamePicker dance={song.dance} draft={draft} />
    </Card>
  );
};
