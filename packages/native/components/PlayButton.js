import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useTranslator } from '../hooks/useTranslator';
import { IconButton } from './IconButton';

export const PlayButton = ({ isPlaying, ...props }) => {
  const t = useTranslator();
  return (
    <IconButton
      isSolid
      isIconFilled
      icon={isPlaying ? Pause : Play}
      label={t(isPlaying ? 'common.pause' : 'common.play')}
      purpose="play or pause"
      {...props}
    />
  );
};
