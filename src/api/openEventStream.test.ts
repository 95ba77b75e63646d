import { createFakeApi } from '../../test/createFakeApi';
import { openEventStream } from './openEventStream';

beforeEach(() => jest.useFakeTimers());

function openStream() {
  const connection = createFakeApi({});
  const onEvent = jest.fn();
  const closeStream = openEventStream(connection, 'install-id', onEvent);
  return { sockets: connection.webSockets, onEvent, closeStream };
}

function measureReconnectDelayMs(sockets) {
  const startMs = Date.now();
  sockets.at(-1).onclose();
  jest.advanceTimersToNextTimer();
  return Date.now() - startMs;
}

it('authenticates in the first message, not in the URL', () => {
  const [socket] = openStream().sockets;

  socket.onopen();

  expect(socket.path).toBe('/events');
  expect(socket.send).toHaveBeenCalledWith('{"type":"authenticate","installId":"install-id"}');
});

it.each(['not json', '{"type":"later"}', '{"type":"alertFired","alert":{}}'])(
  'ignores the message %s',
  (data) => {
    const { sockets, onEvent } = openStream();

    sockets[0].onmessage({ data });

    expect(onEvent).not.toHaveBeenCalled();
  },
);

it('increases the reconnection delay to at most a minute', () => {
  const { sockets } = openStream();

  const delaysMs = Array.from({ length: 10 }, () => measureReconnectDelayMs(sockets));

  expect(sockets).toHaveLength(11);
  expect(delaysMs.at(-1)).toBeGreaterThanOrEqual(30_000);
  expect(delaysMs.at(-1)).toBeLessThanOrEqual(60_000);
});

it('resets the reconnection delay on ready', () => {
  const { sockets } = openStream();
  for (let count = 0; count < 5; count += 1) measureReconnectDelayMs(sockets);

  sockets.at(-1).onmessage({ data: '{"type":"ready"}' });

  expect(measureReconnectDelayMs(sockets)).toBeLessThanOrEqual(2_000);
});

it('cancels a scheduled reconnection when it is closed', () => {
  const { sockets, closeStream } = openStream();
  sockets[0].onclose();

  closeStream();
  jest.runAllTimers();

  expect(sockets).toHaveLength(1);
});
