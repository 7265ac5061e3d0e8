import {
  formatMegabytes,
  formatTime,
  joinFacts,
  MAX_AUDIO_BYTES,
  MEGABYTE,
} from '@unocho/core/songs';
import Check from 'lucide-react-native/icons/check';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { ActivityIndicator } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconBadge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useTheme } from '../../hooks/useTheme';
import { useTranslator } from '../../hooks/useTranslator';

const sizeOf = ({ bytes }) => `${formatMegabytes(bytes.length)} MB`;

export const AudioField = ({ audio, isBusy, onPress }) => {
  const t = useTranslator();
  const { colors } = useTheme();
  const row = audio
    ? {
        leading: <IconBadge icon={Check} tone="good" tint="goodTint" />,
        title: audio.name,
        note: joinFacts(formatTime(audio.durationMs), sizeOf(audio)),
        trailing: (
          <AppText variant="strong" tone="accent" style={{ flexShrink: 0 }}>
            {t('songs.add.change')}
          </AppText>
        ),
      }
    : {
        leading: <IconBadge icon={FolderOpen} />,
        title: t('songs.add.choose'),
        note: t('songs.add.formats', { limit: MAX_AUDIO_BYTES / MEGABYTE }),
      };
  const spinner = <ActivityIndicator aria-hidden color={colors.accent} />;
  return (
    <ListCard>
      <ListRow
        {...row}
        lines={2}
        trailing={isBusy ? spinner : row.trailing}
        onPress={onPress}
      />
    </ListCard>
  );
};
