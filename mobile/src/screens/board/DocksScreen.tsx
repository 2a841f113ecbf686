import { Screen } from '../../components/Screen';

export const DocksScreen = () => <Screen title="Docks">{null}</Screen>;
