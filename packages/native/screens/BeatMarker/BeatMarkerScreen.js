import { Screen } from '../../components/Screen';

export const BeatMarkerScreen = () => <Screen title="Unocho" />;
