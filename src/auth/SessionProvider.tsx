import { skipToken, useQuery } from '@tanstack/react-query';
import { useMemo, useSyncExternalStore, type PropsWithChildren, type ReactNode } from 'react';

import { useApi } from '@/api/api-context';
import { createQueryOptions } from '@/api/query-options';
import { QueryFallback } from '@/components/QueryFallback';
import { Screen } from '@/ui/Screen';

import type { RedirectStore } from './redirect-store';
import { SessionContext, type SessionValue } from './session-context';
import type { SessionStore } from './session-store';

interface SessionProviderProps extends PropsWithChildren {
  store: SessionStore;
  redirects: RedirectStore;
}

export function SessionProvider({ store, redirects, children }: SessionProviderProps): ReactNode {
  const token = useSyncExternalStore(store.subscribeToToken, store.getToken);
  const userQuery = useQuery(createQueryOptions(useApi(), 'getMe', token ? {} : skipToken));
  const user = userQuery.data ?? null;

  const session = useMemo<SessionValue>(() => {
    const { signIn, signOut, deleteAccount } = store;
    return { user, token, redirects, signIn, signOut, deleteAccount };
  }, [user, token, redirects, store]);

  // A token can outlive its cache, and the guards cannot decide until the role is known.
  if (token && !user) {
    return (
      <Screen title="Kerbside">
        <QueryFallback query={userQuery} />
      </Screen>
    );
  }
  return <SessionContext value={session}>{children}</SessionContext>;
}
