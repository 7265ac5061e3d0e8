import {
  checkAdvice,
  chooseOther,
  chooseOwn,
  hasChosenOther,
} from '@unocho/core/marking';
import { describeError } from '@unocho/core/problems';
import { formatTime } from '@unocho/core/songs';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { PillButton } from '../../components/PillButton';
import { ToggleRow } from '../../components/Toggle';
import { useIsShort } from '../../hooks/useIsShort';
import { useTranslator } from '../../hooks/useTranslator';
import { Advice } from './Advice';
import { WholeSong } from './WholeSong';

const styles = StyleSheet.create({
  verdict: { paddingVertical: 12 },
  choice: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '36%',
    paddingHorizontal: 10,
  },
});

// Choosing either count plays it at the place that tells them apart.
const TwoCounts = ({ marking: { draft, question, edit }, listenAt }) => {
  const t = useTranslator();
  const choice = (name, choose, isChosen) => (
    <PillButton
      isSmall
      role="radio"
      aria-checked={isChosen}
      kind={isChosen ? 'tinted' : 'outline'}
      label={t(`marker.questions.${question.kind}.${name}`)}
      style={styles.choice}
      onPress={() => {
        edit(choose, question);
        listenAt(question.atMs);
      }}
    />
  );
  return (
    <Row role="radiogroup" aria-label={t('marker.questions.label')} gap={8}>
      {choice('own', chooseOwn, !hasChosenOther(draft))}
      {choice('other', chooseOther, hasChosenOther(draft))}
    </Row>
  );
};

/** How sure Unocho is of the 1, and what is left for the dancer to decide. */
export const VerdictCard = (parts) => {
  const t = useTranslator();
  const isShort = useIsShort();
  const { marking } = parts;
  const { draft, question, sections, suggestions, analysis, edit } = marking;
  const advice = `marker.verdicts.${checkAdvice(marking)}`;
  const text = t(`${advice}.text`, {
    time: question && formatTime(question.atMs),
    cause: analysis.problem && describeError(t, analysis.problem),
  });
  const toggleFor = (field) => ({
    isOn: draft[field],
    onChange: (isOn) => edit((latest) => ({ ...latest, [field]: isOn })),
  });
  const wholeSong = <WholeSong {...parts} sections={sections} />;
  return (
    <ListCard>
      <Column gap={8} style={styles.verdict}>
        {!isShort && wholeSong}
        <Advice title={t(`${advice}.title`)} text={text} />
        {question && <TwoCounts {...parts} />}
        {isShort && wholeSong}
      </Column>
      <ToggleRow
        title={t('marker.check.confirm')}
        {...toggleFor('isConfirmed')}
      />
      {suggestions.length > 0 && (
        <ToggleRow
          title={t('marker.check.suggestions', { count: suggestions.length })}
          {...toggleFor('keepsSuggestions')}
        />
      )}
    </ListCard>
  );
};
