import { AppState } from 'react-native';
import { watchForeground } from './connectivity';

test.each([
  ['background', [[false]]],
  ['active', []],
])('a watcher that starts while the app is %s hears %j at once', (state, heard) => {
  AppState.currentState = state;
  const onChange = jest.fn();
  watchForeground(onChange);
  expect(onChange.mock.calls).toEqual(heard);
});
