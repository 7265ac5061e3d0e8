import { useNavigation } from '@react-navigation/native';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import FileMusic from 'lucide-react-native/icons/file-music';
import Link from 'lucide-react-native/icons/link';
import Pointer from 'lucide-react-native/icons/pointer';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { HeaderAction } from '../../components/IconButton';
import { MenuSheet } from '../../components/Sheet';
import { useDeleteSong } from '../../hooks/useDeleteSong';
import { useTranslator } from '../../hooks/useTranslator';
import { changeAudio } from '../../stores/sharing/changeSource';

export const OwnSongMenu = ({ song }) => {
  const t = useTranslator();
  const navigation = useNavigation();
  const deleteSong = useDeleteSong();
  const [isOpen, setOpen] = useState(false);
  const open = (screen) => () =>
    navigation.navigate(screen, { songId: song.id });
  const items = [
    {
      icon: Tag,
      title: t('songs.detail.editDetails'),
      onPress: open('EditSong'),
    },
    {
      icon: Pointer,
      title: t(song.beatMap ? 'songs.detail.fixBeats' : 'songs.markBeats'),
      onPress: open('BeatMarker'),
    },
    {
      icon: FileMusic,
      title: t(`songs.source.${song.source}.toFile`),
      onPress: () => changeAudio(song, navigation),
    },
    {
      icon: Link,
      title: t(`songs.source.${song.source}.toLink`),
      onPress: open('ChangeLink'),
    },
    {
      icon: Trash,
      tone: 'danger',
      title: t('songs.delete.action'),
      onPress: () => deleteSong(song, navigation.goBack),
    },
  ];
  return (
    <>
      <HeaderAction
        icon={EllipsisVertical}
        label={t('common.more')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <MenuSheet
          title={song.title}
          items={items}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};
