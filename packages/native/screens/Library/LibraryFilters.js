import { DANCES } from '@unocho/core/dances';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { ChipChoice } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Column } from '../../components/Layout';
import { TextBox } from '../../components/TextField';
import { GAP, MARGIN } from '../../config/theme';
import { useTranslator } from '../../hooks/useTranslator';

const INSET = { paddingHorizontal: MARGIN, paddingTop: GAP, paddingBottom: 8 };

export const LibraryFilters = ({ query, onQuery, dance, onDance }) => {
  const t = useTranslator();
  return (
    <Column gap={8} style={INSET}>
      <TextBox
        role="searchbox"
        label={t('songs.library.search')}
        placeholder={t('songs.library.searchHint')}
        enterKeyHint="search"
        autoCorrect={false}
        value={query}
        onChangeText={onQuery}
        leading={<Icon as={Search} tone="accent" size={20} />}
        trailing={
          query !== '' && (
            <IconButton
              icon={X}
              tone="note"
              label={t('songs.library.clear')}
              onPress={() => onQuery('')}
            />
          )
        }
      />
      <ChipChoice
        scrolls
        label={t('songs.fields.dance')}
        options={[null, ...DANCES]}
        labelOf={(each) =>
          t(each ? `common.dances.${each}` : 'songs.library.all')
        }
        value={dance}
        onChange={onDance}
      />
    </Column>
  );
};
