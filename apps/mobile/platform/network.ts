import NetInfo from '@react-native-community/netinfo';

// NetInfo would probe a Google address. Our own socket tells whether the server can be reached.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device has any network: soon after the call, and on each change. */
export function watchNetwork(listener: (connected: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
