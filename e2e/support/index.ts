export { VIEWPORTS, type BrowserPhone } from "./phone";
export { setStage } from "./stage";
