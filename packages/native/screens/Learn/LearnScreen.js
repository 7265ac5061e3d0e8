import { Screen } from '../../components/Screen';

export const LearnScreen = () => <Screen isTab title="Unocho" />;
