import { DANCES } from '@unocho/core/dances';
import { currentDanceOf, guideById, standingOn } from '@unocho/core/learning';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useEffect } from 'react';
import { IconBadge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { ChipChoice } from '../../components/Chip';
import { Group } from '../../components/Group';
import { HeaderAction } from '../../components/IconButton';
import { GuideRow } from '../../components/learning/GuideRow';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useLearner } from '../../hooks/useLearner';
import { useTranslator } from '../../hooks/useTranslator';
import { useProfile } from '../../stores/profile';
import { LessonRow } from './LessonRow';
import { PathSummary } from './PathSummary';

export const LearnScreen = ({ navigation, route }) => {
  const t = useTranslator();
  const learner = useLearner();
  const asked = route.params?.dance;
  const dance = DANCES.includes(asked) ? asked : currentDanceOf(learner);
  const { steps, next } = standingOn(dance, learner);
  const openGuides = () => navigation.navigate('Guides');

  // A change of dances in Settings outranks an earlier choice here.
  useEffect(
    () =>
      useProfile.subscribe((profile, before) => {
        if (String(profile.danceFocus) !== String(before.danceFocus))
          navigation.setParams({ dance: undefined });
      }),
    [navigation],
  );

  return (
    <Screen
      isTab
      title={t('common.tabs.LearnTab')}
      actions={
        <HeaderAction
          icon={BookOpen}
          label={t('learn.guides.title')}
          onPress={openGuides}
        />
      }>
      <ChipChoice
        scrolls
        label={t('learn.path.dance')}
        options={[...new Set([...learner.danceFocus, ...DANCES])]}
        labelOf={(each) => t(`common.dances.${each}`)}
        value={dance}
        onChange={(chosen) => navigation.setParams({ dance: chosen })}
      />
      <PathSummary dance={dance} steps={steps} next={next} />
      {steps.map((step) => (
        <LessonRow
          key={step.lesson.id}
          {...step}
          isNext={step.lesson === next}
          isLocked={learner.isLocked(step.lesson)}
        />
      ))}
      <Group title={t('learn.path.reading')}>
        <ListCard>
          <GuideRow guide={guideById(dance)} />
          <ListRow
            leading={<IconBadge icon={BookOpen} />}
            title={t('learn.guides.all')}
            note={t('learn.guides.allNote')}
            onPress={openGuides}
          />
        </ListCard>
      </Group>
    </Screen>
  );
};
