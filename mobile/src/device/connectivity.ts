import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

export interface Connectivity {
  isConnected: () => Promise<boolean>;
  /** Returns the function that stops listening. */
  subscribe: (listener: (connected: boolean) => void) => () => void;
}

// When the phone does not know, a request finds out.
const connected = (state: NetworkState) => state.isConnected !== false;

export const phoneConnectivity: Connectivity = {
  isConnected: () => getNetworkStateAsync().then(connected),
  subscribe(listener) {
    const subscription = addNetworkStateListener((state) => listener(connected(state)));
    return () => subscription.remove();
  },
};
