import { Screen } from '../../components/Screen';

export const StoreDialog = () => <Screen title="Unocho" />;
