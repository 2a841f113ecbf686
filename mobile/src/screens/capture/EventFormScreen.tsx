import { Screen } from '../../components/Screen';

export const EventFormScreen = () => <Screen title="EventForm">{null}</Screen>;
