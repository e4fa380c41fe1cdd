import NetInfo from '@react-native-community/netinfo';

/** `apiUrl` is undefined or empty in a build without a server. */
export function createNetwork(apiUrl) {
  const listeners = new Set();
  // An unknown state counts as online, so that a request is attempted.
  let isConnected = true;

  // NetInfo's reachability check polls a Google host, and the app contacts only its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    const wasConnected = isConnected;
    isConnected = state.isConnected ?? true;
    if (isConnected !== wasConnected) listeners.forEach((listener) => listener(isConnected));
  });

  return {
    apiUrl: apiUrl?.trim().replace(/\/+$/, '') || null,
    sendRequest: (url, options) => fetch(url, options),
    isOnline: () => isConnected,
    addOnlineListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
}
