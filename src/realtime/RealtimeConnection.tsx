import type { ReactNode } from 'react';

import type { ReachabilityMonitor } from '@/api/reachability';
import { useSession } from '@/auth/session-context';

import { useEventSocket } from './use-event-socket';
import { useNotificationTaps } from './use-notification-taps';
import { usePushRegistration } from './use-push-registration';

interface RealtimeConnectionProps {
  reachability: ReachabilityMonitor;
}

function SessionConnection({
  token,
  reachability,
}: RealtimeConnectionProps & { token: string }): ReactNode {
  useEventSocket(token, reachability);
  usePushRegistration();
  useNotificationTaps();
  return null;
}

/** Runs the socket and the notifications for as long as somebody is signed in. */
export function RealtimeConnection({ reachability }: RealtimeConnectionProps): ReactNode {
  const { token } = useSession();
  return token ? <SessionConnection key={token} token={token} reachability={reachability} /> : null;
}
