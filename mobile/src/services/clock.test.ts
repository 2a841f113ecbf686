import { MINUTE } from '@outgate/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { correctClock, now, restoreClock } from './clock';

const TRUE_TIME = '2027-01-07T16:00:00.000Z';
const serverTime = Date.parse(TRUE_TIME);

beforeEach(() => AsyncStorage.clear().then(restoreClock));
afterEach(() => jest.useRealTimers());

test.each([10, -10])(
  'a phone %i minutes off tells the true time, and remembers how',
  async (off) => {
    jest.useFakeTimers({ now: serverTime + off * MINUTE });
    await correctClock({ serverTime: serverTime - 200, roundTrip: 400 });
    expect(now()).toBe(TRUE_TIME);
    await restoreClock();
    expect(now()).toBe(TRUE_TIME);
  },
);

test('a long upload, answered at its very end, does not spoil a right clock', async () => {
  jest.useFakeTimers({ now: serverTime });
  await correctClock({ serverTime: serverTime - 100, roundTrip: 90_000 });
  expect(now()).toBe(TRUE_TIME);
});
