import { joinFacts } from '@unocho/core/songs';
import { suspectDropOf, tallyFindings } from '@unocho/core/training';
import Check from 'lucide-react-native/icons/check';
import Headphones from 'lucide-react-native/icons/headphones';
import X from 'lucide-react-native/icons/x';
import { IconBadge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { AgainOrDone } from '../../components/round/AgainOrDone';
import { BigScore } from '../../components/round/BigScore';
import { CalibrationNotice } from '../../components/round/CalibrationOffer';
import { CheckOneNotice } from '../../components/round/CheckOneNotice';
import { Screen } from '../../components/Screen';
import { useTranslator } from '../../hooks/useTranslator';
import { describeFinding, describePlace } from './words';

const BADGES = {
  true: { icon: Check, tone: 'good', tint: 'goodTint' },
  false: { icon: X },
  null: { icon: Headphones, tone: 'warning', tint: 'warningTint' },
};

export const DrillResult = ({ answers, isSaved, onAgain }) => {
  const t = useTranslator();
  const tally = tallyFindings(answers.map(({ finding }) => finding));
  const suspect = suspectDropOf(answers)?.source;
  return (
    <Screen
      hasNoControls
      title={t('findOne.title')}
      footer={<AgainOrDone onAgain={onAgain} />}>
      {isSaved ? (
        <BigScore
          score={t('findOne.tally', tally)}
          sentence={t('findOne.result.found', { count: tally.right })}
        />
      ) : (
        <Notice text={t('findOne.result.unsaved')} />
      )}
      {tally.total < answers.length && (
        <CalibrationNotice kind="warning" text={t('findOne.result.leftOut')} />
      )}
      {suspect && <CheckOneNotice song={suspect.song} atMs={suspect.fromMs} />}
      <ListCard>
        {answers.map(({ drop, finding }, index) => (
          <ListRow
            key={index}
            accessible
            lines={2}
            leading={<IconBadge {...BADGES[finding.isFound]} />}
            title={describeFinding(t, finding).title}
            note={joinFacts(describePlace(drop), drop.source.song.title)}
          />
        ))}
      </ListCard>
    </Screen>
  );
};
