import type { ViewProps } from 'react-native';

/** A phone moves the focus back by itself. */
export const rememberFocus: () => (() => void) | undefined = () => undefined;

/** On a phone, `keyboardShouldPersistTaps` does this. */
export const keepFocus: ViewProps['onPointerDown'] = undefined;
