import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';
import { useSteadyHandler } from '../../hooks/useSteadyHandler';

// A browser reports a layout late, and FlashList throws if the list has by then
// become too short for the index that the cell had.
const Cell = ({ index, onLayout, ...props }) => (
  <View {...props} onLayout={useSteadyHandler(onLayout)} />
);

/** A long list that a search can shorten. */
export const RowList = (props) => (
  <FlashList
    CellRendererComponent={Cell}
    // A keystroke redraws the rows beyond the screen's edge too.
    drawDistance={150}
    keyboardShouldPersistTaps="handled"
    maintainVisibleContentPosition={{ disabled: true }}
    {...props}
  />
);
