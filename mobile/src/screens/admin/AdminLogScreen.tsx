import { Screen } from '../../components/Screen';

export const AdminLogScreen = () => <Screen title="AdminLog">{null}</Screen>;
