import NetInfo from '@react-native-community/netinfo';

/** `apiUrl` is undefined or empty in a build without a server. */
export function createNetwork(apiUrl) {
  const onlineListeners = new Set();
  const meteredListeners = new Set();
  // An unknown state counts as online, so that a request is attempted.
  let isConnected = true;
  // An unknown cost counts as metered, so that no video is sent before NetInfo has answered.
  let isMetered = true;

  // NetInfo's reachability check polls a Google host, and the app contacts only its own server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((state) => {
    const wasConnected = isConnected;
    const wasMetered = isMetered;
    isConnected = state.isConnected ?? true;
    isMetered = state.details?.isConnectionExpensive ?? true;
    if (isConnected !== wasConnected) onlineListeners.forEach((listener) => listener(isConnected));
    if (isMetered !== wasMetered) meteredListeners.forEach((listener) => listener(isMetered));
  });

  return {
    apiUrl: apiUrl?.trim().replace(/\/+$/, '') || null,
    sendRequest: (url, options) => fetch(url, options),
    isOnline: () => isConnected,
    isMetered: () => isMetered,
    addOnlineListener: (listener) => addListener(onlineListeners, listener),
    addMeteredListener: (listener) => addListener(meteredListeners, listener),
  };
}

function addListener(listeners, listener) {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}
