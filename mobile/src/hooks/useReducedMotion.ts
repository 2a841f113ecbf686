import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

/** Whether the person has asked their system for less motion. */
export const useReducedMotion = create<boolean>((set) => {
  void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => set(reduced));
  AccessibilityInfo.addEventListener('reduceMotionChanged', (reduced) => set(reduced));
  return false;
});
