import { Screen } from '../../components/Screen';

export const EditTripScreen = () => <Screen title="EditTrip">{null}</Screen>;
