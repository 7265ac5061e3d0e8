import { Row } from '../../components/Layout';
import { PillButton } from '../../components/PillButton';

const MAIN = { flex: 1.6 };

/** The props of a lesser button and of the main one, side by side. */
export const PageButtons = ({ lesser, main }) => (
  <Row>
    <PillButton fills kind="outline" {...lesser} />
    <PillButton style={MAIN} {...main} />
  </Row>
);
