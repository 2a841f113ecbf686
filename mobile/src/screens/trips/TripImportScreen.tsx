import { Screen } from '../../components/Screen';

export const TripImportScreen = () => <Screen title="TripImport">{null}</Screen>;
