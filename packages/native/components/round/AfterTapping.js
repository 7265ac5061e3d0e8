import { useTapGuard } from '../../hooks/useTapGuard';
import { Column } from '../Layout';

const STRAY_TAP_MS = 600;

/** For buttons that appear where a pad was, under a thumb that is still going. */
export const AfterTapping = ({ children }) => (
  <Column style={useTapGuard(STRAY_TAP_MS)}>{children}</Column>
);
