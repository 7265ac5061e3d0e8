import { Screen } from '../../components/Screen';

export const TrainScreen = () => <Screen isTab title="Unocho" />;
