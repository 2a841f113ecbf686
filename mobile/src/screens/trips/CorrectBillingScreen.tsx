import { Screen } from '../../components/Screen';

export const CorrectBillingScreen = () => <Screen title="CorrectBilling">{null}</Screen>;
