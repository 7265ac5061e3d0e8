import { Screen } from '../../components/Screen';

export const MapEditorScreen = () => <Screen title="Unocho" />;
