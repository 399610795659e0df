// The one place where services report upwards to stores. It runs before the first render.
import { watchNetwork } from "./services/device/network";
import { useNetworkStore } from "./stores/network";

watchNetwork((hasNetwork) => useNetworkStore.setState({ hasNetwork }));
