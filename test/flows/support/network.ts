import { EVENTS_PATH, type ServerFrame } from '@kerbside/core';
import { expect, type Page, type WebSocketRoute } from '@playwright/test';

/**
 * Reloads `page` with its HTTP calls and socket to `serverUrl` under the test's control.
 * Resolves when the socket is ready and the calls that follow have finished.
 */
export async function interceptServer(page: Page, serverUrl: string) {
  let isHttpUp = true;
  let isSocketUp = true;
  let readySocket: WebSocketRoute | undefined;

  await page.route(`${serverUrl}/**`, (route) =>
    isHttpUp ? route.fallback() : route.abort('internetdisconnected'),
  );
  await page.routeWebSocket(`**${EVENTS_PATH}`, async (socket) => {
    if (!isSocketUp) return socket.close();
    socket.connectToServer().onMessage((message) => {
      socket.send(message);
      if (JSON.parse(String(message)).event === 'ready') readySocket = socket;
    });
  });
  // Playwright intercepts only the sockets of documents that load after routeWebSocket.
  await page.reload();
  await expect.poll(() => readySocket !== undefined).toBe(true);
  await page.waitForLoadState('networkidle');

  function dropSocket() {
    isSocketUp = false;
    void readySocket?.close();
  }

  return {
    dropSocket,
    dropConnections() {
      isHttpUp = false;
      dropSocket();
    },
    resumeTraffic() {
      isHttpUp = true;
      isSocketUp = true;
    },
    sendFrame: (frame: ServerFrame) => readySocket?.send(JSON.stringify(frame)),
  };
}

/** Returns everything that the app has stored on the device, as one string. */
export function readStorage(page: Page): Promise<string> {
  return page.evaluate('JSON.stringify([sessionStorage, localStorage])');
}
