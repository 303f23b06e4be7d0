import { addNetworkStateListener } from "expo-network";

/** Calls back whenever the device joins a network. The server may still be out of reach. */
export function onReconnect(listener: () => void): () => void {
  const subscription = addNetworkStateListener(({ isConnected }) => isConnected && listener());
  return () => subscription.remove();
}
