import { eightsOf } from '@unocho/core/band';
import {
  ANSWERS_TO_PASS,
  gradingOf,
  PASS_MARK,
  QUESTIONS,
  roundOfLesson,
} from '@unocho/core/learning';
import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import Play from 'lucide-react-native/icons/play';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/Badge';
import { Card, ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { PillButton } from '../../components/PillButton';
import { CalibrationOffer } from '../../components/round/CalibrationOffer';
import { TargetStrip } from '../../components/round/TargetStrip';
import { Screen } from '../../components/Screen';
import { useLessonText } from '../../hooks/useLessonText';
import { useTranslator } from '../../hooks/useTranslator';
import { PageButtons } from './PageButtons';
import { slowerButton } from './slowerButton';
import { StepHeading } from './StepHeading';

const CENTRED = { alignItems: 'center' };

const Targets = ({ mode, piece }) => (
  <Card style={CENTRED}>
    <TargetStrip mode={mode} clave={eightsOf(piece)[0]} />
  </Card>
);

/** What the task asks for, and how it is marked. */
export const Briefing = ({ lesson, tempos, onTurn, onStart }) => {
  const t = useTranslator();
  const { title, cards, task } = useLessonText(lesson);
  const isTapped = !lesson.task.quiz;
  const total = cards.length + 1;
  const slower = slowerButton(t, tempos.slower, onStart);
  return (
    <Screen
      title={title}
      footer={
        <>
          {slower && <PillButton kind="tinted" {...slower} />}
          <PageButtons
            lesser={{
              label: t('learn.lesson.previous'),
              onPress: () => onTurn(cards.length - 1),
            }}
            main={{
              label: t('learn.lesson.start'),
              icon: Play,
              isIconFilled: true,
              onPress: () => onStart(tempos.usual),
            }}
          />
        </>
      }>
      <StepHeading
        index={cards.length}
        total={total}
        caption={t('learn.lesson.step', { step: total, total })}
        title={t('learn.lesson.yourTurn')}
      />
      <AppText>{task}</AppText>
      {isTapped && <Targets {...roundOfLesson(lesson, tempos.usual)} />}
      <ListCard>
        <ListRow
          leading={<IconBadge icon={Gauge} />}
          title={t('common.bpm', { bpm: tempos.usual })}
          note={t(`learn.helps.${lesson.help}`)}
        />
        <ListRow
          leading={<IconBadge icon={Flag} />}
          title={t('learn.lesson.passMark', { mark: PASS_MARK })}
          note={t(
            `learn.gradings.${isTapped ? gradingOf(lesson) : 'answers'}`,
            { least: ANSWERS_TO_PASS, total: QUESTIONS },
          )}
        />
      </ListCard>
      {isTapped && <CalibrationOffer />}
    </Screen>
  );
};
