import type { User } from '@kerbside/core';
import { createContext, use } from 'react';

import type { RedirectStore } from './redirect-store';
import type { SessionStore } from './session-store';

export interface SessionValue extends Pick<SessionStore, 'signIn' | 'signOut' | 'deleteAccount'> {
  user: User | null;
  token: string | null;
  redirects: RedirectStore;
}

export const SessionContext = createContext<SessionValue | null>(null);

export function useSession(): SessionValue {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider ancestor');
  return session;
}

/** The signed-in user, for screens behind a guard. */
export function useUser(): User {
  const { user } = useSession();
  if (!user) throw new Error('useUser was called on a route that has no sign-in guard');
  return user;
}
