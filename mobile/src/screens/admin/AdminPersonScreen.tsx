import { Screen } from '../../components/Screen';

export const AdminPersonScreen = () => <Screen title="AdminPerson">{null}</Screen>;
