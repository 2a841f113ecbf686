import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';
import { Toaster, toast, useToastClearance } from './toasts';

const Footer = () => <View testID="footer" onLayout={useToastClearance()} />;

const page = (withFooter) => (
  <>
    {withFooter && <Footer />}
    <Toaster />
  </>
);

test('a toast on screen moves above a tall footer, for as long as that is there', () => {
  const room = () =>
    StyleSheet.flatten(screen.UNSAFE_getByProps({ role: 'alert' }).props.style).marginBottom;
  render(page(true));
  act(() => toast.good('Saved'));
  const usual = room();
  fireEvent(screen.getByTestId('footer'), 'layout', { nativeEvent: { layout: { height: 180 } } });
  expect(room()).toBeGreaterThan(180);

  screen.rerender(page(false));
  expect(room()).toBe(usual);
});
