import { create } from "zustand";

interface NetworkState {
  /** The device has Wi-Fi or mobile data. */
  hasNetwork: boolean;
  /** The socket dropped or could not connect. False during the first try. */
  socketLost: boolean;
}

export const useNetworkStore = create<NetworkState>(() => ({
  hasNetwork: true,
  socketLost: false,
}));

export const isOnline = ({ hasNetwork, socketLost }: NetworkState): boolean =>
  hasNetwork && !socketLost;
