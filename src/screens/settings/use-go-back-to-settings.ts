import { useUser } from '@/auth/session-context';
import { useGoBack } from '@/navigation/use-go-back';

export function useGoBackToSettings(): () => void {
  return useGoBack(`/${useUser().role}/settings`);
}
