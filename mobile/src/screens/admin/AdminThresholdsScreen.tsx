import { Screen } from '../../components/Screen';

export const AdminThresholdsScreen = () => <Screen title="AdminThresholds">{null}</Screen>;
