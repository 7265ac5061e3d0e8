import { describeError } from '@unocho/core/problems';
import Check from 'lucide-react-native/icons/check';
import Ear from 'lucide-react-native/icons/ear';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslator } from '../../hooks/useTranslator';
import { IconBadge } from '../Badge';
import { ListCard } from '../Card';
import { ListRow } from '../ListRow';
import { Note } from '../Note';
import { PillButton } from '../PillButton';

const BADGES = {
  same: { icon: Check, tone: 'good', tint: 'goodTint' },
  guessed: { icon: Ear },
};
const NOT_USED = { icon: TriangleAlert, tone: 'warning', tint: 'warningTint' };

/** What became of each chosen file. It answers with a song to check, if any. */
export const FoundAudio = ({ outcomes, waiting, answer }) => {
  const t = useTranslator();
  return (
    <>
      <ListCard>
        {outcomes.map(({ name, song, fit = 'none', error }, index) => (
          <ListRow
            key={index}
            leading={<IconBadge size={32} {...(BADGES[fit] ?? NOT_USED)} />}
            title={song?.title ?? name}
            note={
              error
                ? describeError(t, error)
                : t(`sharing.found.fits.${fit}`, { name })
            }
            onPress={fit === 'guessed' ? () => answer(song.id) : undefined}
          />
        ))}
      </ListCard>
      {waiting > 0 && (
        <Note>{t('sharing.found.waiting', { count: waiting })}</Note>
      )}
      <PillButton label={t('common.done')} onPress={() => answer(null)} />
    </>
  );
};
