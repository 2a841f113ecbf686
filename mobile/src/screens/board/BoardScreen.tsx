import { Screen } from '../../components/Screen';

export const BoardScreen = () => <Screen title="Board">{null}</Screen>;
