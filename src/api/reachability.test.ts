import { onlineManager } from '@tanstack/react-query';

import { ReachabilityMonitor } from './reachability';

const fetchMock = jest.fn();
let monitor: ReachabilityMonitor;
let reportConnectivity: (isConnected: boolean) => void;
let stopMonitor: () => void;

function mockHealthStatus(status: number) {
  fetchMock.mockImplementation(async () => new Response('{}', { status }));
}

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = fetchMock.mockReset();
  onlineManager.setOnline(true);
  monitor = new ReachabilityMonitor('https://api.test/health');
  stopMonitor = monitor.startMonitoring((listener) => {
    reportConnectivity = listener;
    return jest.fn();
  });
});

afterEach(() => stopMonitor());

test('stays online when a probe succeeds', async () => {
  mockHealthStatus(200);
  await monitor.probeServer();
  expect(onlineManager.isOnline()).toBe(true);
});

test('goes offline when the server responds 503', async () => {
  mockHealthStatus(503);
  await monitor.probeServer();
  expect(onlineManager.isOnline()).toBe(false);
});

test('goes offline as soon as the device disconnects', () => {
  reportConnectivity(false);
  expect(onlineManager.isOnline()).toBe(false);
});

test('stays offline on a network that does not reach the server', async () => {
  fetchMock.mockRejectedValue(new TypeError('Network request failed'));
  reportConnectivity(false);
  reportConnectivity(true);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(onlineManager.isOnline()).toBe(false);
});

test('recovers within 8 seconds of the end of a long outage', async () => {
  mockHealthStatus(503);
  await monitor.probeServer();
  await jest.advanceTimersByTimeAsync(300_000);
  mockHealthStatus(200);
  await jest.advanceTimersByTimeAsync(8000);
  expect(onlineManager.isOnline()).toBe(true);
});

test('sends one probe for concurrent failures', async () => {
  mockHealthStatus(200);
  await Promise.all([monitor.probeServer(), monitor.probeServer()]);
  expect(fetchMock).toHaveBeenCalledTimes(1);
});
