import { LiveSocket } from '../../src/api/LiveSocket';

const CLOCK_MESSAGE = JSON.stringify({ clock: { now: '2027-01-10T09:00:00Z' } });

function connectSocket() {
  const connections = [];
  const callbacks = {
    onEvent: jest.fn(),
    onConnect: jest.fn(),
    onDisconnect: jest.fn(),
    onSessionEnded: jest.fn(),
  };
  function openSocket(url, handlers) {
    connections.push({ url, ...handlers, send: jest.fn(), close: jest.fn() });
    return connections.at(-1);
  }
  const options = { serverAddress: 'https://a.test', token: 't', transport: { openSocket } };
  const socket = new LiveSocket({ ...options, ...callbacks });
  socket.connect();
  connections[0].onOpen();
  connections[0].onMessage(CLOCK_MESSAGE);
  return { socket, connections, ...callbacks };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('sends the token as the first message, not in the URL', () => {
  const { connections } = connectSocket();

  expect(connections[0].url).toBe('wss://a.test/events');
  expect(connections[0].send.mock.calls).toEqual([['{"token":"t"}']]);
});

test('reports a connection once, although clock events repeat', () => {
  const { connections, onConnect } = connectSocket();

  connections[0].onMessage(CLOCK_MESSAGE);

  expect(onConnect).toHaveBeenCalledTimes(1);
});

test.each(['not json', '{"run":{"state":"paused"}}'])('skips the message %s', (text) => {
  const { connections, onEvent } = connectSocket();
  onEvent.mockClear();

  connections[0].onMessage(text);
  connections[0].onMessage('{"resync":true}');

  expect(onEvent.mock.calls).toEqual([[{ resync: true }]]);
});

test('doubles the delay between attempts, up to 15 s', () => {
  jest.spyOn(Math, 'random').mockReturnValue(1);
  const { connections } = connectSocket();

  const delays = Array.from({ length: 7 }, () => {
    const startTime = Date.now();
    connections.at(-1).onClose(1006);
    jest.advanceTimersToNextTimer();
    return Date.now() - startTime;
  });

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15_000, 15_000]);
});

test('replaces a connection that is silent for 60 s', () => {
  const { connections } = connectSocket();

  jest.advanceTimersByTime(61_000);

  expect(connections[0].close).toHaveBeenCalled();
  expect(connections).toHaveLength(2);
});

test('ends the session on close code 4401 and does not reconnect', () => {
  const { connections, onSessionEnded } = connectSocket();

  connections[0].onClose(4401);
  jest.runAllTimers();

  expect(onSessionEnded).toHaveBeenCalledTimes(1);
  expect(connections).toHaveLength(1);
});

test('does not reconnect after close', () => {
  const { socket, connections } = connectSocket();

  socket.close();
  connections[0].onClose(1000);
  jest.runAllTimers();

  expect(connections).toHaveLength(1);
});
