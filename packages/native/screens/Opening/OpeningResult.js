import { timeOfBeat } from '@unocho/core/beats';
import { sectionInDoubt, withOpening } from '@unocho/core/joining';
import { formatTime } from '@unocho/core/songs';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipChoice } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { Note } from '../../components/Note';
import { Notice } from '../../components/Notice';
import { useTranslator } from '../../hooks/useTranslator';

export const OpeningResult = ({ song, beatMap, keepsEights, onKeepEights }) => {
  const t = useTranslator();
  const doubt = sectionInDoubt(song, beatMap);
  const question = doubt && t('link.opening.where', { name: doubt.name });
  const { sections: kept } = withOpening(song, beatMap, { keepsEights });
  const lost = song.sections
    .filter(({ id }) => !kept.some((section) => section.id === id))
    .map(({ name }) => name);
  return (
    <>
      <EmptyState
        icon={CircleCheck}
        title={t('link.opening.found', {
          time: formatTime(timeOfBeat(beatMap, 0)),
        })}
        text={t('link.opening.foundText')}
      />
      {doubt && (
        <Card gap={6}>
          <AppText variant="strong">{question}</AppText>
          <Note>{t('link.opening.whereText')}</Note>
          <ChipChoice
            label={question}
            options={[false, true]}
            labelOf={(keeps) => formatTime(keeps ? doubt.movedMs : doubt.ms)}
            value={keepsEights}
            onChange={onKeepEights}
          />
        </Card>
      )}
      {lost.length > 0 && (
        <Notice
          kind="warning"
          text={t('link.opening.lost', { names: lost.join(', ') })}
        />
      )}
    </>
  );
};
