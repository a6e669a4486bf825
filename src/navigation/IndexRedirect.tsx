import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { useSession } from '@/auth/session-context';

export function IndexRedirect(): ReactNode {
  const { user, redirects } = useSession();
  const role = user?.role;
  const name = user?.name ?? null;

  // Depending on `user` itself would take a second destination when any other field changes.
  useFocusEffect(
    useCallback(
      () => router.replace(redirects.takeNextHref(role ? { role, name } : null)),
      [redirects, role, name],
    ),
  );
  return null;
}
