import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useState } from 'react';
import { afterPaint } from '../../device/afterPaint';
import { kindOf, LibraryItem } from './LibraryItem';
import { RowList } from './RowList';

const LIST = {
  renderItem: ({ item }) => <LibraryItem item={item} />,
  keyExtractor: ({ kind, source, id }) => `${kind ?? source}/${id}`,
  getItemType: kindOf,
  // A keystroke redraws the rows beyond the screen's edge too.
  drawDistance: 150,
};

// So that neither a save elsewhere nor the way back here waits for the rows.
const useHeldWhileCovered = (items) => {
  const [isLive, setLive] = useState(true);
  const [held, setHeld] = useState(items);
  useFocusEffect(
    useCallback(() => {
      let isInFront = true;
      afterPaint().then(() => isInFront && setLive(true));
      return () => {
        isInFront = false;
        setLive(false);
      };
    }, []),
  );
  if (isLive && held !== items) setHeld(items);
  return held;
};

export const SongList = memo(({ ref, items }) => (
  <RowList ref={ref} data={useHeldWhileCovered(items)} {...LIST} />
));
