import { renderHook } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import { fonts, useFontsReady } from './fonts';

it.each([
  ['waits for the fonts', [false, null], false],
  ['goes on once they are loaded', [true, null], true],
  ['goes on without them if they fail', [false, new Error('unreadable')], true],
])('a phone %s', (_, state, ready) => {
  jest.mocked(useFonts).mockReturnValueOnce(state);

  expect(renderHook(useFontsReady).result.current).toBe(ready);
  expect(Object.keys(jest.mocked(useFonts).mock.lastCall[0])).toEqual(Object.values(fonts));
});
