import { Screen } from '../../components/Screen';

export const AdminEventTypesScreen = () => <Screen title="AdminEventTypes">{null}</Screen>;
