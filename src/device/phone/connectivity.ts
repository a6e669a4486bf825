import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from '@/device/device-parts';

/** NetInfo's reachability test pings Google on iOS. The app probes its own server instead. */
export function configureConnectivity(): void {
  NetInfo.configure({ reachabilityShouldRun: () => false });
}

export function subscribeToConnectivity(listener: (isConnected: boolean) => void): Unsubscribe {
  // `isConnected` is null while the state is unknown.
  return NetInfo.addEventListener((state) => listener(state.isConnected !== false));
}
