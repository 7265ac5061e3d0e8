import { timeOfEight } from '@unocho/core/beats';
import { canStepEdge, lengthOf } from '@unocho/core/sections';
import { formatTime, joinFacts } from '@unocho/core/songs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GroupTitle } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Stepper } from '../../components/Stepper';
import { useTranslator } from '../../hooks/useTranslator';
import { NamePicker } from './NamePicker';

const styles = StyleSheet.create({
  top: { marginTop: -12, marginBottom: -10, marginRight: -10 },
  title: { flex: 1 },
});

const EdgeStepper = ({ edge, beatMap, draft: { selected, extent, step } }) => {
  const t = useTranslator();
  const label = t(`editor.edges.${edge}`);
  return (
    <Column fills gap={4}>
      <AppText variant="note" tone="note">
        {joinFacts(label, formatTime(timeOfEight(beatMap, selected[edge])))}
      </AppText>
      <Stepper
        label={label}
        text={selected[edge]}
        canLower={canStepEdge(selected, edge, -1, extent.eights)}
        canRaise={canStepEdge(selected, edge, 1, extent.eights)}
        onStep={(by) => step(edge, by)}
      />
    </Column>
  );
};

/** The selected section: its name, its edges, and the way to its neighbours. */
export const SectionCard = ({ song, draft }) => {
  const t = useTranslator();
  const { sections, selected } = draft;
  const goTo = (step, icon, label) => {
    const neighbour = sections[sections.indexOf(selected) + step];
    return (
      <IconButton
        icon={icon}
        tone="note"
        label={label}
        isDisabled={!neighbour}
        onPress={() => draft.select(neighbour)}
      />
    );
  };
  return (
    <Card gap={8}>
      <Row gap={0} style={styles.top}>
        <GroupTitle style={styles.title}>
          {t('editor.section.title', { eights: lengthOf(selected) })}
        </GroupTitle>
        {goTo(-1, ChevronLeft, t('editor.section.previous'))}
        {goTo(1, ChevronRight, t('editor.section.next'))}
        <IconButton
          icon={Trash}
          tone="note"
          label={t('editor.section.delete')}
          onPress={draft.remove}
        />
      </Row>
      <NamePicker dance={song.dance} draft={draft} />
      <Row>
        <EdgeStepper edge="startCount" beatMap={song.beatMap} draft={draft} />
        <EdgeStepper edge="endCount" beatMap={song.beatMap} draft={draft} />
      </Row>
    </Card>
  );
};
