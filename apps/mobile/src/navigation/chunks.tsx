// A phone has the whole app from the start. A browser fetches these parts when it needs them.
export { default as LegalView } from "../screens/atelier/LegalView";
export { default as BoothRoomScreen } from "../screens/booth/BoothRoomScreen";
export { default as ScreenPage } from "../screens/party/screen/ScreenPage";
export { default as Navigation } from "./Navigation";

export function loadTheRest(): void {}
