import { joinFacts } from '@unocho/core/songs';
import { isTimed } from '@unocho/core/training';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { Group } from '../../components/Group';
import { ListRow } from '../../components/ListRow';
import { useMusicName } from '../../components/round/useMusicName';
import { describeOffset } from '../../components/round/words';
import { useTranslator } from '../../hooks/useTranslator';
import { nameDay } from './dates';

const ROUNDS_LISTED = 5;

const factsOf = (t, session) =>
  isTimed(session)
    ? {
        name: t(`trainer.modes.${session.mode}.name`),
        tempo: t('common.bpm', { bpm: Math.round(session.bpm) }),
        offset: describeOffset(t, session.meanOffsetMs).join(' '),
        score: session.score,
      }
    : {
        name: t('findOne.title'),
        score: t('findOne.tally', session.tallies.beatOne),
      };

const RoundRow = ({ session }) => {
  const t = useTranslator();
  const music = useMusicName(session);
  const { name, tempo, offset, score } = factsOf(t, session);
  return (
    <ListRow
      accessible
      title={joinFacts(name, tempo)}
      note={joinFacts(nameDay(t, session.startedAt), offset)}
      trailing={<AppText variant="title">{score}</AppText>}>
      {music && (
        <AppText variant="note" tone="note" numberOfLines={1}>
          {music}
        </AppText>
      )}
    </ListRow>
  );
};

export const LatestRounds = ({ sessions }) => {
  const t = useTranslator();
  const latest = sessions.slice(-ROUNDS_LISTED).reverse();
  return (
    <Group title={t('progress.recent')}>
      <ListCard>
        {latest.map((session) => (
          <RoundRow key={session.id} session={session} />
        ))}
      </ListCard>
    </Group>
  );
};
