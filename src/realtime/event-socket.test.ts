import { EventSocket } from './event-socket';

class MockWebSocket {
  static instances: MockWebSocket[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: (event: { code: number }) => void;
  send = jest.fn();
  close = jest.fn();

  constructor() {
    MockWebSocket.instances.push(this);
  }
}

const onFrame = jest.fn();
const onDisconnect = jest.fn();
let eventSocket: EventSocket;

const getLatestSocket = () => MockWebSocket.instances.at(-1)!;

function receiveFrame(frame: object) {
  getLatestSocket().onmessage?.({ data: JSON.stringify(frame) });
}

/** Closes the socket and returns the milliseconds until its replacement is created. */
function measureReconnectDelay() {
  const closedAt = Date.now();
  getLatestSocket().onclose?.({ code: 1006 });
  jest.advanceTimersToNextTimer();
  return Date.now() - closedAt;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  MockWebSocket.instances = [];
  Object.assign(globalThis, { WebSocket: MockWebSocket });
  eventSocket = new EventSocket({
    url: 'wss://api.test/events',
    token: 'token-1',
    onFrame,
    onDisconnect,
  });
  eventSocket.openConnection();
});

test('authenticates when the socket opens', () => {
  getLatestSocket().onopen?.();
  expect(getLatestSocket().send).toHaveBeenCalledWith(
    '{"event":"authenticate","data":{"token":"token-1"}}',
  );
});

test('forwards known frames and ignores unknown ones', () => {
  const frame = { event: 'request.created', data: { id: 'event-1' } };
  receiveFrame({ event: 'future.event', data: {} });
  receiveFrame(frame);
  expect(onFrame.mock.calls).toEqual([[frame]]);
});

test('doubles the reconnect delay up to 8 seconds', () => {
  for (const ceilingMs of [500, 1000, 2000, 4000, 8000, 8000]) {
    const delayMs = measureReconnectDelay();
    expect(delayMs).toBeGreaterThanOrEqual(ceilingMs / 2);
    expect(delayMs).toBeLessThanOrEqual(ceilingMs);
  }
  expect(MockWebSocket.instances).toHaveLength(7);
});

test('resets the reconnect delay after a ready frame', () => {
  Array.from({ length: 5 }, measureReconnectDelay);
  receiveFrame({ event: 'ready' });
  expect(measureReconnectDelay()).toBeLessThanOrEqual(500);
});

test('keeps a socket that receives heartbeats', () => {
  for (let count = 0; count < 10; count++) {
    receiveFrame({ event: 'heartbeat' });
    jest.advanceTimersByTime(25_000);
  }
  expect(MockWebSocket.instances).toHaveLength(1);
});

test('replaces a socket that stops receiving frames', () => {
  receiveFrame({ event: 'ready' });
  jest.advanceTimersByTime(66_000);
  expect(MockWebSocket.instances[0]?.close).toHaveBeenCalled();
  expect(MockWebSocket.instances).toHaveLength(2);
});

test('replaces a socket that never opens', () => {
  jest.advanceTimersByTime(16_000);
  expect(MockWebSocket.instances).toHaveLength(2);
});

test('does not reconnect after disconnect', () => {
  getLatestSocket().onclose?.({ code: 1006 });
  eventSocket.closeConnection();
  jest.advanceTimersByTime(120_000);
  expect(MockWebSocket.instances).toHaveLength(1);
});
