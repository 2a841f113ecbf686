import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Dialog } from './Dialog';
import { Sheet } from './Sheet';
import { SheetRow } from './SheetRow';
import { toast, Toaster } from './toasts';

jest.useFakeTimers();

it('a busy dialog takes no second answer, and the Back key does not close it', () => {
  const answers = { onConfirm: jest.fn(), onClose: jest.fn() };
  const dialog = (busy) => (
    <Dialog title="Void this event?" confirmLabel="Void" busy={busy} {...answers} />
  );
  const tryEverything = () => {
    fireEvent.press(screen.getByRole('button', { name: 'Void' }));
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));
    fireEvent(screen.getByText('Void this event?'), 'requestClose');
  };

  render(dialog(true));
  tryEverything();
  expect(answers.onConfirm).not.toHaveBeenCalled();
  expect(answers.onClose).not.toHaveBeenCalled();

  screen.rerender(dialog(false));
  tryEverything();
  expect(answers.onConfirm).toHaveBeenCalledTimes(1);
  expect(answers.onClose).toHaveBeenCalledTimes(2);
});

it('a sheet tells screen readers which row is the current choice', () => {
  render(
    <Sheet title="Center" onClose={jest.fn()}>
      <SheetRow title="Monterrey" chosen onPress={jest.fn()} />
      <SheetRow title="Tijuana" chosen={false} onPress={jest.fn()} />
    </Sheet>,
  );

  expect(screen.getByRole('radio', { name: 'Monterrey' })).toBeChecked();
  expect(screen.getByRole('radio', { name: 'Tijuana' })).not.toBeChecked();
});

it('a toast is shown, spoken, and then gone', () => {
  render(<Toaster />);

  act(() => toast.good('Saved', 'MTY-1042'));
  expect(screen.getByText('Saved')).toBeOnTheScreen();
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Saved. MTY-1042');

  act(() => jest.runAllTimers());
  expect(screen.queryByText('Saved')).toBeNull();
});
