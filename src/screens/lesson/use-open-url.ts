import { Linking } from 'react-native';

import { useToast } from '@/ui/ToastProvider';

/** Returns a function that opens `url` in another app, or shows `failureMessage` if none can. */
export function useOpenUrl(): (url: string, failureMessage: string) => void {
  const toast = useToast();
  return (url, failureMessage) => {
    Linking.openURL(url).catch(() => toast.showFailure(failureMessage));
  };
}
