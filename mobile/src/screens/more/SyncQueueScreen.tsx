import { Screen } from '../../components/Screen';

export const SyncQueueScreen = () => <Screen title="SyncQueue">{null}</Screen>;
