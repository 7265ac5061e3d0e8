import { Screen } from '../../components/Screen';

export const ProgressScreen = () => <Screen isTab title="Unocho" />;
