import { cleanupAsync, configure } from '@testing-library/react-native/pure';
import { format } from 'node:util';
import { Platform } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

// A lazily loaded screen is compiled when it is first opened, which takes a slow machine a while.
configure({ asyncUtilTimeout: 15_000 });

// The library's own cleanup waits a turn first, in which the app would redraw outside `act`.
afterEach(cleanupAsync);

const warnings = [];
for (const level of ['warn', 'error']) {
  const print = console[level];
  console[level] = (...message) => {
    warnings.push(format(...message));
    print(...message);
  };
}

afterEach(() => {
  const [first] = warnings.splice(0);
  if (first) throw new Error(`The test printed a warning: ${first}`);
});

// Timers end with the app, as on a phone. One that expires a cached read would hold Jest for a day.
const startTimer = setTimeout;
const stopTimer = clearTimeout;
const timers = [];
globalThis.setTimeout = (...args) => {
  timers.push(startTimer(...args));
  return timers.at(-1);
};

afterAll(() => timers.forEach(stopTimer));

// Animations end at once, and not after a test has stopped looking.
Object.defineProperty(Platform, 'isDisableAnimations', { value: true });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('expo-crypto', () => {
  const { createHash, randomBytes, randomUUID } = jest.requireActual('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID,
    getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
    digestStringAsync: async (algorithm, text, { encoding = 'hex' } = {}) =>
      createHash(algorithm).update(text).digest(encoding),
  };
});

jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  useFonts: jest.fn(() => [true, null]),
}));

const mockKeychain = new Map();

jest.mock('expo-secure-store', () => ({
  getItemAsync: jest.fn(async (key) => mockKeychain.get(key) ?? null),
  setItemAsync: jest.fn(async (key, value) => void mockKeychain.set(key, value)),
  deleteItemAsync: jest.fn(async (key) => void mockKeychain.delete(key)),
}));

beforeEach(() => mockKeychain.clear());
