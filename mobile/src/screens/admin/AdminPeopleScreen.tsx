import { Screen } from '../../components/Screen';

export const AdminPeopleScreen = () => <Screen title="AdminPeople">{null}</Screen>;
