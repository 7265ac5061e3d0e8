import FileMusic from 'lucide-react-native/icons/file-music';
import Link from 'lucide-react-native/icons/link';
import { Row } from '../../components/Layout';
import { PillButton } from '../../components/PillButton';
import { useTranslator } from '../../hooks/useTranslator';

const ICONS = { file: FileMusic, link: Link };

export const SourcePicker = ({ source, onChange }) => {
  const t = useTranslator();
  return (
    <Row role="radiogroup" aria-label={t('songs.add.source')} gap={8}>
      {Object.entries(ICONS).map(([name, icon]) => (
        <PillButton
          key={name}
          fills
          isSmall
          role="radio"
          aria-checked={name === source}
          kind={name === source ? 'tinted' : 'outline'}
          icon={icon}
          label={t(`songs.add.${name}`)}
          onPress={() => onChange(name)}
        />
      ))}
    </Row>
  );
};
