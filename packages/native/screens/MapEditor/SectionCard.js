import { timeOfEight } from '@unocho/core/beats';
import { canStepEdge, EDGES, formatLength } from '@unocho/core/sections';
import { formatTime, joinFacts } from '@unocho/core/songs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GroupTitle } from '../../components/Group';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Stepper } from '../../components/Stepper';
import { useSteadyHandler } from '../../hooks/useSteadyHandler';
import { useTranslator } from '../../hooks/useTranslator';
import { NamePicker } from './NamePicker';

const styles = StyleSheet.create({
  top: { marginTop: -12, marginBottom: -10, marginRight: -10 },
  title: { flex: 1 },
});

const EdgeStepper = memo(({ edge, eight, song, onStep, ...limits }) => {
  const t = useTranslator();
  const label = t(`editor.edges.${edge}`);
  // A song may end partway through its last eight.
  const ms = Math.min(
    timeOfEight(song.beatMap, eight),
    song.durationMs ?? Infinity,
  );
  return (
    <Column fills gap={4}>
      <AppText variant="note" tone="note">
        {joinFacts(label, formatTime(ms))}
      </AppText>
      <Stepper
        label={label}
        caption={t('editor.section.eight')}
        text={eight}
        onStep={(step) => onStep(edge, step)}
        {...limits}
      />
    </Column>
  );
});

const Actions = memo(({ id, isFirst, isLast, onGo, onDelete }) => {
  const t = useTranslator();
  const action = (icon, key, props) => (
    <IconButton
      icon={icon}
      tone="note"
      label={t(`editor.section.${key}`)}
      {...props}
    />
  );
  return (
    <>
      {action(ChevronLeft, 'previous', {
        isDisabled: isFirst,
        onPress: () => onGo(-1),
      })}
      {action(ChevronRight, 'next', {
        isDisabled: isLast,
        onPress: () => onGo(1),
      })}
      {action(Trash, 'delete', { purpose: id, onPress: onDelete })}
    </>
  );
});

/** The selected section: its name, its edges, and the way to its neighbours. */
export const SectionCard = ({ song, draft }) => {
  const t = useTranslator();
  const { sections, selected, extent } = draft;
  const index = sections.indexOf(selected);
  const go = useSteadyHandler((by) => draft.select(sections[index + by]));
  const remove = useSteadyHandler(draft.remove);
  const step = useSteadyHandler(draft.step);
  const title = draft.suggested.includes(selected) ? 'suggested' : 'title';
  return (
    <Card gap={8}>
      <Row gap={0} style={styles.top}>
        <GroupTitle style={styles.title}>
          {t(`editor.section.${title}`, {
            length: formatLength(song, selected),
          })}
        </GroupTitle>
        <Actions
          id={selected.id}
          isFirst={index === 0}
          isLast={index === sections.length - 1}
          onGo={go}
          onDelete={remove}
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
            onStep={step}
          />
        ))}
      </Row>
      <NamePicker dance={song.dance} draft={draft} />
    </Card>
  );
};
