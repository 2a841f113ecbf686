import { Dimensions, useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;
/** A large phone held sideways is wide enough, but is no desk. */
const WIDEST_PHONE = 500;

/** Whether there is room for the desk layout: a side rail, columns and tables. */
export const useWideScreen = (): boolean => {
  const { width } = useWindowDimensions();
  const screen = Dimensions.get('screen');
  return width >= WIDE_FROM && Math.min(screen.width, screen.height) > WIDEST_PHONE;
};
