import { Screen } from '../../components/Screen';

export const NewTripScreen = () => <Screen title="NewTrip">{null}</Screen>;
