import { registerRootComponent } from "expo";
import App from "./App";
import { prepareOfflineStart } from "./src/services/device/offlineStart";

registerRootComponent(App);
prepareOfflineStart();
