import { Screen } from '../../components/Screen';

export const CaptureScreen = () => <Screen title="Capture">{null}</Screen>;
