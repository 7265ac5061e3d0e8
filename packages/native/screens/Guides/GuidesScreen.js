import { GUIDES, TOPICS } from '@unocho/core/learning';
import { ListCard } from '../../components/Card';
import { Group } from '../../components/Group';
import { GuideRow } from '../../components/learning/GuideRow';
import { Screen } from '../../components/Screen';
import { useTranslator } from '../../hooks/useTranslator';

export const GuidesScreen = () => {
  const t = useTranslator();
  return (
    <Screen title={t('learn.guides.title')}>
      {TOPICS.map((topic) => (
        <Group key={topic} title={t(`learn.guides.topics.${topic}`)}>
          <ListCard>
            {GUIDES.filter((guide) => guide.topic === topic).map((guide) => (
              <GuideRow key={guide.id} guide={guide} />
            ))}
          </ListCard>
        </Group>
      ))}
    </Screen>
  );
};
