import { InteractionManager } from 'react-native';

const FRAME_MS = 16;

/**
 * In a browser a list draws its next rows in an idle callback, which may not come for many seconds,
 * so the list seems to end early. With a deadline, react-native-web uses a timer instead.
 */
export const drawListsPromptly = () => InteractionManager.setDeadline(FRAME_MS);
