import type { Session } from '@kerbside/core';
import type { QueryClient } from '@tanstack/react-query';

import type { ApiClient } from '@/api/api-client';
import { deleteOfflineCache, openOfflineCache } from '@/api/offline-cache';
import { getQueryKey } from '@/api/query-options';
import type { DeviceParts, Unsubscribe } from '@/device/device-parts';

import type { RedirectStore } from './redirect-store';

interface SessionDependencies {
  api: ApiClient;
  queryClient: QueryClient;
  redirects: RedirectStore;
  device: Pick<DeviceParts, 'tokenStore' | 'storage' | 'notifications'>;
}

/** Owns the token, and ties the lifetime of all cached data to it. */
export class SessionStore {
  private readonly dependencies: SessionDependencies;
  private readonly listeners = new Set<() => void>();
  private token: string | null = null;
  private closeCache: (() => void) | undefined;
  private isDeletingAccount = false;

  constructor(dependencies: SessionDependencies) {
    this.dependencies = dependencies;
  }

  getToken = (): string | null => this.token;

  subscribeToToken = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Loads the stored token and its cache, without any network call. */
  async restoreSession(): Promise<void> {
    const { queryClient, device } = this.dependencies;
    const token = await device.tokenStore.getToken();
    if (!token) return;
    this.closeCache = await openOfflineCache(queryClient, device.storage, token);
    this.setToken(token);
  }

  /** `firstHref` is opened before the deep link or the home screen. */
  signIn = async ({ token, user, places }: Session, firstHref?: string): Promise<void> => {
    const { queryClient, device, redirects } = this.dependencies;
    await device.tokenStore.saveToken(token);
    this.releaseCache();
    this.closeCache = await openOfflineCache(queryClient, device.storage, token);
    redirects.handleSignIn(user, firstHref);
    queryClient.setQueryData(getQueryKey('getMe', {}), user);
    queryClient.setQueryData(getQueryKey('listPlaces', {}), { items: places, nextCursor: null });
    this.setToken(token);
  };

  /** Works offline too: the local session ends whether or not the server is told. */
  signOut = async (): Promise<void> => {
    const { api } = this.dependencies;
    // The server deletes a session's push token together with the session.
    api.callRoute('signOut', {}).catch(() => undefined);
    await this.endSession();
  };

  deleteAccount = async (): Promise<void> => {
    const { api } = this.dependencies;
    // Concurrent calls can get their 401 before this one gets its response.
    this.isDeletingAccount = true;
    try {
      await api.callRoute('deleteMe', {});
    } finally {
      this.isDeletingAccount = false;
    }
    await this.endSession();
  };

  async expireSession(rejectedToken: string): Promise<void> {
    if (rejectedToken !== this.token || this.isDeletingAccount) return;
    this.dependencies.redirects.handleExpiry();
    await this.endSession();
  }

  /** Empties the in-memory cache and leaves the stored one as it is. */
  releaseCache(): void {
    this.closeCache?.();
    this.dependencies.queryClient.clear();
  }

  private async endSession(): Promise<void> {
    const { tokenStore, storage, notifications } = this.dependencies.device;
    this.releaseCache();
    this.setToken(null);
    void notifications.resetNotifications();
    await Promise.all([tokenStore.deleteToken(), deleteOfflineCache(storage)]);
  }

  private setToken(token: string | null): void {
    this.token = token;
    this.listeners.forEach((listener) => listener());
  }
}
