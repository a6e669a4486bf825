import { UNAUTHENTICATED_CLOSE_CODE, type ServerFrame } from '@kerbside/core';
import { Injectable } from '@nestjs/common';
import type { WebSocket } from 'ws';
import type { Principal } from '../sessions/principal.ts';

// A client that stops reading is dropped. It refetches when it reconnects.
const MAX_BUFFERED_BYTES = 256 * 1024;

export function sendFrame(socket: WebSocket, frame: ServerFrame): void {
  if (socket.bufferedAmount > MAX_BUFFERED_BYTES) socket.terminate();
  else socket.send(JSON.stringify(frame));
}

/** The authenticated sockets of this server, by user id. */
@Injectable()
export class SocketRegistry {
  private readonly socketsByUserId = new Map<string, Map<WebSocket, Principal>>();

  addSocket(socket: WebSocket, principal: Principal): void {
    const sockets = this.socketsByUserId.get(principal.id) ?? new Map<WebSocket, Principal>();
    this.socketsByUserId.set(principal.id, sockets.set(socket, principal));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) this.socketsByUserId.delete(principal.id);
    });
  }

  sendToUser(userId: string, frame: ServerFrame): void {
    for (const socket of this.socketsByUserId.get(userId)?.keys() ?? []) {
      sendFrame(socket, frame);
    }
  }

  broadcastFrame(frame: ServerFrame): void {
    for (const userId of this.socketsByUserId.keys()) this.sendToUser(userId, frame);
  }

  closeSession(userId: string, sessionId: string): void {
    for (const [socket, principal] of this.socketsByUserId.get(userId) ?? []) {
      if (principal.sessionId === sessionId)
        socket.close(UNAUTHENTICATED_CLOSE_CODE, 'Session ended');
    }
  }
}
