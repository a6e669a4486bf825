import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { KeyValueStorage } from '@/device/device-parts';

const STORAGE_KEY = 'kerbside.clock-offset';
/** A smaller change is network latency, and applying it would add jitter to countdowns. */
const MIN_CORRECTION_MS = 1000;

let offsetMs = 0;
const offsetListeners = new Set<() => void>();

/** The server's time in epoch milliseconds, whatever the phone's clock reads. */
export function getServerNow(): number {
  return toServerTime(Date.now());
}

export function toServerTime(phoneTime: number): number {
  return phoneTime + offsetMs;
}

export function syncServerClock(serverNow: number): void {
  if (Math.abs(serverNow - getServerNow()) < MIN_CORRECTION_MS) return;
  offsetMs = serverNow - Date.now();
  offsetListeners.forEach((listener) => listener());
}

function subscribeToOffset(listener: () => void): () => void {
  offsetListeners.add(listener);
  return () => offsetListeners.delete(listener);
}

/** Applies the offset of the previous launch, so that an offline cold start has the right time. */
export async function restoreServerClock(storage: KeyValueStorage): Promise<void> {
  const storedOffsetMs = await storage.getItem(STORAGE_KEY);
  syncServerClock(Date.now() + Number(storedOffsetMs));
}

/** Stores each correction for `restoreServerClock`. Returns the function that stops doing so. */
export function persistServerClock(storage: KeyValueStorage): () => void {
  return subscribeToOffset(() => void storage.setItem(STORAGE_KEY, String(offsetMs)));
}

/** Re-renders the caller every `intervalMs`, and when the clock is corrected. */
export function useServerNow(intervalMs: number): number {
  const [now, setNow] = useState(getServerNow);

  useEffect(() => {
    const updateNow = (): void => setNow(getServerNow());
    const timer = setInterval(updateNow, intervalMs);
    const unsubscribeFromOffset = subscribeToOffset(updateNow);
    // Timers are suspended while the app is in the background.
    const unsubscribeFromFocus = focusManager.subscribe(updateNow);
    return () => {
      clearInterval(timer);
      unsubscribeFromOffset();
      unsubscribeFromFocus();
    };
  }, [intervalMs]);

  return now;
}
