import NetInfo from '@react-native-community/netinfo';

export interface NetworkState {
  isOnline: boolean;
  /** Mobile data, or a hotspot that the system reports as metered. */
  isMetered: boolean;
}

export interface NetworkMonitor {
  /** Calls `listener` with the current state and on each change. Returns the unsubscribe function. */
  subscribe(listener: (state: NetworkState) => void): () => void;
  /** Reads the state again and notifies the listeners. */
  refresh(): Promise<void>;
}

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo's reachability check would otherwise send requests to Google.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state =>
        listener({
          isOnline: state.isConnected !== false,
          isMetered:
            state.type === 'cellular' ||
            state.details?.isConnectionExpensive === true,
        }),
      ),
    async refresh() {
      await NetInfo.refresh();
    },
  };
}
