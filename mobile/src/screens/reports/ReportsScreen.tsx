import { Screen } from '../../components/Screen';

export const ReportsScreen = () => <Screen title="Reports">{null}</Screen>;
