import { Screen } from '../../components/Screen';

export const AdminDocksScreen = () => <Screen title="AdminDocks">{null}</Screen>;
