import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import type { DeviceParts, Unsubscribe } from '@/device/device-parts';

import { getBackoffDelayMs } from './backoff';
import { sendRequest } from './http';

const PROBE_TIMEOUT_MS = 6000;

/**
 * Drives React Query's `onlineManager`, where online means that the health route responds.
 * A failed call only triggers a probe, so one lost response never flashes the offline banner.
 */
export class ReachabilityMonitor {
  private readonly healthUrl: string;
  private isStarted = false;
  private failureCount = 0;
  private activeProbe: Promise<boolean> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(healthUrl: string) {
    this.healthUrl = healthUrl;
  }

  startMonitoring(subscribeToConnectivity: DeviceParts['subscribeToConnectivity']): Unsubscribe {
    this.isStarted = true;
    // Removes the default listener, which trusts the browser's `online` event.
    onlineManager.setEventListener(() => undefined);

    const probeIfOffline = (): void => {
      if (!onlineManager.isOnline()) void this.probeServer();
    };
    const unsubscribeFromFocus = focusManager.subscribe(probeIfOffline);
    const unsubscribeFromConnectivity = subscribeToConnectivity((isConnected) => {
      if (isConnected) probeIfOffline();
      else this.setReachable(false);
    });

    return () => {
      unsubscribeFromFocus();
      unsubscribeFromConnectivity();
      this.isStarted = false;
      this.cancelProbe();
    };
  }

  async probeServer(): Promise<void> {
    if (!this.isStarted || this.activeProbe) return;
    const probe = sendRequest({
      method: 'GET',
      url: this.healthUrl,
      timeoutMs: PROBE_TIMEOUT_MS,
    }).then(
      ({ status }) => status === 200,
      () => false,
    );
    this.activeProbe = probe;
    const isReachable = await probe;
    if (this.activeProbe === probe) this.setReachable(isReachable);
  }

  private setReachable(isReachable: boolean): void {
    this.cancelProbe();
    onlineManager.setOnline(isReachable);
    if (isReachable) {
      this.failureCount = 0;
    } else {
      const delayMs = getBackoffDelayMs(this.failureCount++);
      this.retryTimer = setTimeout(() => void this.probeServer(), delayMs);
    }
  }

  private cancelProbe(): void {
    this.activeProbe = null;
    clearTimeout(this.retryTimer);
  }
}

export function useIsOffline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => !onlineManager.isOnline());
}
