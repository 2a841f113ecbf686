import { useWindowDimensions } from 'react-native';
import { useTextScale } from './useTextScale';

/** A tablet on its side, and the least that holds Board's six columns. */
const WIDE_FROM = 1024;
const SMALLEST_PHONE = 320;

/** The window's width divided by the text scale. */
const useScaledWidth = () => useWindowDimensions().width / useTextScale();

/** Whether there is room for the desk layout: a side rail, columns and tables. */
export const useWideScreen = (): boolean => useScaledWidth() >= WIDE_FROM;

/** Whether large text leaves less room than the smallest phone has, so that rows must fold. */
export const useCrampedScreen = (): boolean => useScaledWidth() < SMALLEST_PHONE;
