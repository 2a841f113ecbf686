import { watchStream } from './liveStream';

let lines;

/** Just enough XMLHttpRequest for the real react-native-sse to run on. */
class Line {
  static LOADING = 3;
  static DONE = 4;
  headers = {};
  responseText = '';
  aborted = false;
  open() {}
  setRequestHeader = (name, value) => (this.headers[name] = value);
  send = () => lines.push(this);
  abort = () => (this.aborted = true);
  receive(text, status = 200) {
    Object.assign(this, {
      status,
      readyState: Line.LOADING,
      responseText: this.responseText + text,
    });
    this.onreadystatechange();
  }
  event = (name, data = {}) => this.receive(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
}

const watch = () => {
  const watcher = { onOpen: jest.fn(), onDrop: jest.fn(), onTrip: jest.fn(), onSetup: jest.fn() };
  const onSilence = jest.fn();
  const headers = { Authorization: 'Bearer t' };
  const stop = watchStream('https://yard.example/stream', headers, watcher, onSilence);
  jest.advanceTimersByTime(1);
  return { ...watcher, onSilence, stop };
};

beforeEach(() => {
  lines = [];
  globalThis.XMLHttpRequest = Line;
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test('the stream is open at the first ping, not at a 200, and passes on what it hears', () => {
  const { onOpen, onTrip, onSetup } = watch();
  lines[0].receive('<html>Welcome to guest Wi-Fi</html>\n\n');
  expect(onOpen).not.toHaveBeenCalled();

  for (const name of ['ping', 'trip', 'setup', 'ping']) lines[0].event(name, { id: 'a' });
  expect(lines[0].headers.Authorization).toBe('Bearer t');
  expect([onOpen, onSetup].map(({ mock }) => mock.calls.length)).toEqual([1, 1]);
  expect(onTrip.mock.calls).toEqual([[{ id: 'a' }]]);
});

test('a line that goes silent is reported, dropped and replaced', () => {
  const { onDrop, onSilence } = watch();
  lines[0].event('ping');
  jest.advanceTimersByTime(26_000);
  expect(onDrop).not.toHaveBeenCalled();
  jest.advanceTimersByTime(2100);
  expect(onDrop).toHaveBeenCalledTimes(1);
  expect(lines.map(({ aborted }) => aborted)).toEqual([true, false]);
  expect(onSilence).toHaveBeenCalledTimes(1);
});

test('neither a stream that a proxy holds back nor one busy with trips counts as lost signal', () => {
  const { onDrop, onSilence } = watch();
  jest.advanceTimersByTime(29_000);
  lines[1].event('ping');
  for (let count = 0; count < 3; count++) {
    jest.advanceTimersByTime(20_000);
    lines[1].event('trip');
  }
  expect(onDrop).toHaveBeenCalledTimes(1);
  expect(onSilence).not.toHaveBeenCalled();
});

test.each([429, 502])('a %i is retried ever more slowly, up to half a minute apart', (status) => {
  watch();
  for (const longest of [1, 2, 4, 8, 16, 30, 30]) {
    const refusedAt = Date.now();
    lines.at(-1).receive('Refused', status);
    jest.advanceTimersToNextTimer();
    expect(Date.now() - refusedAt).toBeGreaterThanOrEqual(longest * 500);
    expect(Date.now() - refusedAt).toBeLessThanOrEqual(longest * 1000);
    jest.advanceTimersByTime(1);
  }
  expect(lines).toHaveLength(8);
});

test('a line that the server ends, or that has carried much, is renewed at once', () => {
  const { onDrop, onTrip } = watch();
  lines[0].event('end');
  jest.advanceTimersByTime(1);
  for (let count = 0; count < 500; count++) lines[1].event('trip');
  jest.advanceTimersByTime(1);
  expect(lines.map(({ aborted }) => aborted)).toEqual([true, true, false]);
  expect(onTrip).toHaveBeenCalledTimes(500);
  expect(onDrop).not.toHaveBeenCalled();
});

test('stopping leaves nothing running', () => {
  watch().stop();
  expect(lines[0].aborted).toBe(true);
  expect(jest.getTimerCount()).toBe(0);
});
