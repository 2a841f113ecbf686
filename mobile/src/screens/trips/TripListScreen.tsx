import { Screen } from '../../components/Screen';

export const TripListScreen = () => <Screen title="TripList">{null}</Screen>;
