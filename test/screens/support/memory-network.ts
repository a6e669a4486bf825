import { clientFrameSchema } from '@kerbside/core';

import type { MemoryServer } from '../../memory-server/memory-server';

/** Implements the members that the app's event socket uses. */
function createWebSocketClass(server: MemoryServer) {
  return class MemoryWebSocket {
    onopen?: () => void;
    onmessage?: (event: { data: string }) => void;
    onclose?: (event: { code: number }) => void;
    private unsubscribe?: () => void;

    constructor() {
      setTimeout(() => this.onopen?.());
    }

    send(message: string) {
      const { token } = clientFrameSchema.parse(JSON.parse(message)).data;
      this.unsubscribe = server.events.addSubscriber(token, {
        onFrame: (frame) => setTimeout(() => this.onmessage?.({ data: JSON.stringify(frame) })),
        onClose: (code) => setTimeout(() => this.onclose?.({ code })),
      });
    }

    close() {
      this.unsubscribe?.();
    }
  };
}

/** Implements the members that the app's photo upload uses. */
function createXmlHttpRequestClass(server: MemoryServer) {
  return class MemoryXmlHttpRequest {
    upload = {};
    status = 0;
    responseText = '';
    onload?: () => void;
    private request = { method: '', url: '', headers: new Headers() };
    private responseHeaders = new Headers();

    open(method: string, url: string) {
      Object.assign(this.request, { method, url });
    }

    setRequestHeader(name: string, value: string) {
      this.request.headers.set(name, value);
    }

    getResponseHeader(name: string) {
      return this.responseHeaders.get(name);
    }

    async send(body: FormData) {
      const response = await server.fetch(this.request.url, { ...this.request, body });
      this.status = response.status;
      this.responseHeaders = response.headers;
      this.responseText = await response.text();
      this.onload?.();
    }
  };
}

/** Routes all of the app's network traffic to `server`. */
export function installMemoryNetwork(server: MemoryServer): void {
  Object.assign(globalThis, {
    fetch: server.fetch,
    WebSocket: createWebSocketClass(server),
    XMLHttpRequest: createXmlHttpRequestClass(server),
  });
}
