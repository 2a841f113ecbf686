import type { GestureResponderEvent } from 'react-native';

const DOUBLE_TAP = { ms: 400, distance: 20 };

let last: { control: string; time: number; x: number; y: number } | undefined;

/** Notes a tap, and tells whether it is the second of a double tap meant for another control. */
export const isStrayTap = (control: string, event?: GestureResponderEvent) => {
  // A key or a screen reader presses at no place.
  if (!event?.nativeEvent?.pageX) return false;
  const first = last;
  last = { control, time: event.timeStamp, x: event.nativeEvent.pageX, y: event.nativeEvent.pageY };
  return (
    first !== undefined &&
    first.control !== control &&
    last.time - first.time < DOUBLE_TAP.ms &&
    Math.hypot(last.x - first.x, last.y - first.y) < DOUBLE_TAP.distance
  );
};

/** Typing between two taps means that they are not a double tap, however quick the scanner. */
export const forgetLastTap = () => {
  last = undefined;
};
