import { Screen } from '../../components/Screen';

export const BillingScreen = () => <Screen title="Billing">{null}</Screen>;
