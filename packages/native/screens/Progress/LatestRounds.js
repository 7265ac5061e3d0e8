import { joinFacts } from '@unocho/core/songs';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { describeOffset } from '../../components/round/words';
import { useTranslator } from '../../hooks/useTranslator';

const ROUNDS_LISTED = 5;

export const LatestRounds = ({ sessions, dates }) => {
  const t = useTranslator();
  const latest = sessions.slice(-ROUNDS_LISTED).reverse();
  return (
    <Group title={t('progress.recent')}>
      <ListCard>
        {latest.map(({ id, mode, bpm, startedAt, meanOffsetMs, score }) => (
          <ListRow
            key={id}
            accessible
            title={joinFacts(
              t(`trainer.modes.${mode}.name`),
              t('common.bpm', { bpm: Math.round(bpm) }),
            )}
            note={joinFacts(
              dates.format(new Date(startedAt)),
              describeOffset(t, meanOffsetMs).join(' '),
            )}
            trailing={<AppText variant="title">{score}</AppText>}
          />
        ))}
      </ListCard>
    </Group>
  );
};
