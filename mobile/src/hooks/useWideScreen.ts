import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

/** Whether there is room for the desk layout: a side rail, columns and tables. */
export const useWideScreen = (): boolean => useWindowDimensions().width >= WIDE_FROM;
