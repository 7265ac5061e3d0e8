import { serviceOf, withoutStartTime } from '@unocho/core/songs';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { openLink } from '../device/links';
import { showMessage } from '../stores/dialogs';
import { useTranslator } from './useTranslator';

/** The props of a button that opens a song in its music app. */
export const useOpenLink = ({ link, title }) => {
  const t = useTranslator();
  if (!link) return null;
  return {
    icon: ExternalLink,
    label: t('songs.link.open', { service: serviceOf(link) }),
    onPress: async () => {
      if (!(await openLink(withoutStartTime(link))))
        showMessage(t('songs.link.playManually', { title }));
    },
  };
};
