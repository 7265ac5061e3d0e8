import { PillButton } from '../../components/PillButton';

/** One of a row of equal buttons inside a card. */
export const RepairButton = (props) => (
  <PillButton
    fills
    isSmall
    kind="accent"
    style={{ paddingHorizontal: 8 }}
    {...props}
  />
);
