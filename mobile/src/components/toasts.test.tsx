import { fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import Toast from 'react-native-toast-message';
import { Toaster, useToastClearance } from './toasts';

const Footer = () => <View testID="footer" onLayout={useToastClearance()} />;

const page = (withFooter) => (
  <>
    {withFooter && <Footer />}
    <Toaster />
  </>
);

test('a toast floats above a tall footer, for as long as that is there', () => {
  const room = () => screen.UNSAFE_getByType(Toast).props.keyboardOffset;
  render(page(true));
  const usual = room();
  fireEvent(screen.getByTestId('footer'), 'layout', { nativeEvent: { layout: { height: 180 } } });
  expect(room()).toBeGreaterThan(180);

  screen.rerender(page(false));
  expect(room()).toBe(usual);
});
