import { isOwnSong } from '@unocho/core/songs';
import Share from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { useTranslator } from '../../hooks/useTranslator';
import { shareMaps } from '../../stores/sharing/shareMaps';
import { Card } from '../Card';
import { HeaderAction } from '../IconButton';
import { Note } from '../Note';
import { ProblemNotice } from '../Notice';
import { PillButton } from '../PillButton';
import { Sheet } from '../Sheet';
import { MapSummary } from './MapSummary';

const ShareSheet = ({ song, onClose }) => {
  const t = useTranslator();
  const share = useAction(async () => {
    if (await shareMaps([song], song.title)) onClose();
  });
  return (
    <Sheet title={t('sharing.share.title')} onClose={onClose}>
      <Card>
        <MapSummary title={song.title} song={song} />
      </Card>
      <Note>{t(song.link ? 'sharing.share.link' : 'sharing.share.file')}</Note>
      <ProblemNotice error={share.error} />
      <PillButton
        icon={Share}
        label={t('sharing.share.send')}
        isBusy={share.isBusy}
        onPress={share.run}
      />
    </Sheet>
  );
};

/** A header's button, for an own song that has a map to share. */
export const ShareMapAction = ({ song }) => {
  const t = useTranslator();
  const [isOpen, setOpen] = useState(false);
  if (!isOwnSong(song) || !song.beatMap) return null;
  return (
    <>
      <HeaderAction
        icon={Share}
        label={t('sharing.share.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && <ShareSheet song={song} onClose={() => setOpen(false)} />}
    </>
  );
};
