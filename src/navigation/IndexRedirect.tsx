import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactNode } from 'react';

import { useSession } from '@/auth/session-context';

export function IndexRedirect(): ReactNode {
  const { user, redirects } = useSession();
  const role = user?.role;

  useFocusEffect(
    useCallback(() => router.replace(redirects.takeNextHref(role)), [redirects, role]),
  );
  return null;
}
