import { Screen } from '../../components/Screen';

export const CalibrationDialog = () => <Screen title="Unocho" />;
