import { Screen } from '../../components/Screen';

export const CountAlongScreen = () => <Screen title="Unocho" />;
