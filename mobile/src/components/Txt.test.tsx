import { render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { Dialog } from './Dialog';
import { CompactText, Txt } from './Txt';

const phone = Dimensions.get('window');

it.each([
  [0.85, 2],
  [1, 2],
  [1.5, 3],
  [2, 4],
  [3.5, 4],
])('at a text size of %d, what is cut after two lines gets %d', (fontScale, lines) => {
  Dimensions.set({ window: { ...phone, fontScale } });
  render(<Txt numberOfLines={2}>Fletes del Norte</Txt>);

  expect(screen.getByText('Fletes del Norte')).toHaveProp('numberOfLines', lines);
});

it('compact text grows less, but a dialog that is opened from it grows in full', () => {
  render(
    <CompactText>
      <Txt>Save</Txt>
      <Dialog
        title="Leave?"
        message="It will be lost."
        confirmLabel="Discard"
        onConfirm={jest.fn()}
        onClose={jest.fn()}
      />
    </CompactText>,
  );

  expect(screen.getByText('Save')).toHaveProp('maxFontSizeMultiplier', 1.5);
  expect(screen.getByText('It will be lost.')).toHaveProp('maxFontSizeMultiplier', 2);
});
