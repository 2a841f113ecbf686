import { Screen } from '../../components/Screen';

export const TripDetailScreen = () => <Screen title="TripDetail">{null}</Screen>;
