import type { NetworkMonitor } from '@daykeep/core/platform';
import NetInfo from '@react-native-community/netinfo';

export function createNetworkMonitor(): NetworkMonitor {
  const listeners = new Set<(isConnected: boolean) => void>();
  // An unknown state counts as connected, so that it never blocks a request.
  let isConnected = true;

  // Must precede the first listener, which would otherwise start probing a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    const wasConnected = isConnected;
    isConnected = state.isConnected ?? true;
    if (isConnected !== wasConnected) listeners.forEach((listener) => listener(isConnected));
  });

  return {
    isConnected: () => isConnected,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
