import { Screen } from '../../components/Screen';

export const LabScreen = () => <Screen title="Unocho" />;
