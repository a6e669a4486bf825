import { EVENTS_PATH, UNAUTHENTICATED_CLOSE_CODE, type ServerFrame } from '@kerbside/core';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useApi } from '@/api/api-context';
import { invalidateAccountData, invalidateBookingData } from '@/api/cache-updates';
import { getQueryKey } from '@/api/query-options';
import type { ReachabilityMonitor } from '@/api/reachability';

import { EventSocket } from './event-socket';
import { useEventNotifier } from './use-event-notifier';

/** Keeps a socket open for `token`, and turns its frames into refetches and notifications. */
export function useEventSocket(token: string, reachability: ReachabilityMonitor): void {
  const url = useApi().getUrl(EVENTS_PATH).replace(/^http/, 'ws');
  const queryClient = useQueryClient();
  const notifyUser = useEventNotifier();

  const handleFrame = useEffectEvent((frame: ServerFrame) => {
    switch (frame.event) {
      case 'heartbeat':
        return;
      // Events that were published before either of these frames are lost.
      case 'ready':
      case 'refetch':
        void invalidateAccountData(queryClient);
        return;
      case 'account.updated':
        void invalidateAccountData(queryClient);
        return notifyUser(frame.data);
      default:
        void invalidateBookingData(queryClient);
        return notifyUser(frame.data);
    }
  });

  const handleDisconnect = useEffectEvent((closeCode?: number) => {
    if (closeCode === UNAUTHENTICATED_CLOSE_CODE) {
      // Deleting the account closes the socket before its response arrives. In any other case,
      // the reconnection gets this code again.
      if (queryClient.isMutating() > 0) return;
      // A slow handshake gets this code too, so only an HTTP 401 ends the session.
      void queryClient.invalidateQueries({ queryKey: getQueryKey('getMe', {}) });
    } else if (onlineManager.isOnline()) {
      void reachability.probeServer();
    }
  });

  useEffect(() => {
    const socket = new EventSocket({
      url,
      token,
      onFrame: (frame) => handleFrame(frame),
      onDisconnect: (closeCode) => handleDisconnect(closeCode),
    });
    socket.openConnection();

    // A socket that was open across a suspension or an outage may be broken without a close event.
    const reconnectIfResumed = (hasResumed: boolean): void => {
      if (hasResumed) socket.openConnection();
    };
    const unsubscribeFromFocus = focusManager.subscribe(reconnectIfResumed);
    const unsubscribeFromOnline = onlineManager.subscribe(reconnectIfResumed);

    return () => {
      unsubscribeFromFocus();
      unsubscribeFromOnline();
      socket.closeConnection();
    };
  }, [url, token]);
}
