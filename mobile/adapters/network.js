import NetInfo from '@react-native-community/netinfo';

export function createNetwork({ apiUrl }) {
  // Android knows by itself whether the internet is there. iOS probes an address, by default one of Google's.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/healthz`,
    // Any answer proves the connection: a server in trouble is not a lost signal.
    reachabilityTest: async () => true,
    reachabilityShortTimeout: 10_000,
    reachabilityLongTimeout: 30 * 60_000,
  });

  return {
    onChange(listener) {
      let previous;
      return NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
        // Both are null until they are known, which is no reason to alarm the captain.
        const connected = isConnected !== false && isInternetReachable !== false;
        if (connected === previous) return;
        previous = connected;
        listener(connected);
      });
    },
  };
}
