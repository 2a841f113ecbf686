/** On a phone, Back goes to the open modal by itself. */
export const catchBack: (onBack: () => void) => (() => void) | undefined = () => undefined;
