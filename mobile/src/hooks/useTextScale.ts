import { Dimensions } from 'react-native';
import { create } from 'zustand';
import { MAX_TEXT_SCALE } from '../theme/typeScale';

const systemScale = () =>
  Math.min(Math.max(1, Dimensions.get('window').fontScale), MAX_TEXT_SCALE.usual);

/** How many times its usual room to leave for text. One listener serves every row. */
export const useTextScale = create<number>((set) => {
  Dimensions.addEventListener('change', () => set(systemScale()));
  return systemScale();
});
