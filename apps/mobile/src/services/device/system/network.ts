import NetInfo from "@react-native-community/netinfo";
import { SERVER_URL } from "../../../config/environment";

// Left alone, netinfo pings Google. The socket already shows whether our server answers.
NetInfo.configure({
  reachabilityUrl: `${SERVER_URL}/health`,
  reachabilityShouldRun: () => false,
});

/** Reports whether the device has a network, now and at each change. Unknown counts as yes. */
export function watchNetwork(listener: (connected: boolean) => void): void {
  NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
}
