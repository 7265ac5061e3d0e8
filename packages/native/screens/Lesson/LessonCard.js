import { exampleOfCard } from '@unocho/core/learning';
import { useMemo, useRef } from 'react';
import { AppText } from '../../components/AppText';
import { Screen } from '../../components/Screen';
import { useLessonText } from '../../hooks/useLessonText';
import { useTranslator } from '../../hooks/useTranslator';
import { PageButtons } from './PageButtons';
import { Stage } from './Stage';
import { StepHeading } from './StepHeading';

export const LessonCard = ({ lesson, tempos, page, onTurn }) => {
  const t = useTranslator();
  const { title, cards } = useLessonText(lesson);
  const scroller = useRef();
  const example = useMemo(
    () => exampleOfCard(lesson, page, tempos.usual),
    [lesson, page, tempos.usual],
  );
  const turn = (key, to) => ({
    label: t(`learn.lesson.${key}`),
    onPress: () => {
      scroller.current.scrollTo({ y: 0, animated: false });
      onTurn(to);
    },
  });
  return (
    <Screen
      title={title}
      scrollRef={scroller}
      footer={
        <PageButtons
          lesser={
            page ? turn('previous', page - 1) : turn('skip', cards.length)
          }
          main={turn('next', page + 1)}
        />
      }>
      <StepHeading
        index={page}
        total={cards.length + 1}
        caption={t('learn.lesson.step', {
          step: page + 1,
          total: cards.length + 1,
        })}
        title={cards[page].title}
      />
      <AppText>{cards[page].text}</AppText>
      <Stage key={page} example={example} caption={t('learn.lesson.listen')} />
    </Screen>
  );
};
