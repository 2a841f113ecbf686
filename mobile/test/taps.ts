import { act, fireEvent, screen } from '@testing-library/react-native';

/** Forms and navigation go on after the event itself, so each of these lets them settle. */
const fire = (element, event, ...data) => act(async () => void fireEvent(element, event, ...data));

/** Presses a button, once it is there and not busy. */
export const press = async (name) =>
  fire(await screen.findByRole('button', { name, disabled: false }), 'press');

export const type = async (label, text) =>
  fire(await screen.findByLabelText(label), 'changeText', text);

/** Sets a choice, a switch, or a date or time (as an ISO instant), on either kind of phone. */
export const choose = async (label, value) =>
  fire(await screen.findByLabelText(label), 'valueChange', value);
