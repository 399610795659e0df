export { screenSecret } from "../../services/device/sharing/screenLink";
