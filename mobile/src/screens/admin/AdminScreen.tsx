import { Screen } from '../../components/Screen';

export const AdminScreen = () => <Screen title="Admin">{null}</Screen>;
