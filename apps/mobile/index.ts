import { registerRootComponent } from "expo";
import App from "./App";
import { prepareOfflineStart } from "./src/services/device/system/offlineStart";

registerRootComponent(App);
prepareOfflineStart();
