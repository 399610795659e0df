import type { Services } from ".";
import type { AddressReader } from "../config/clientAddress";
import type { Dependencies } from "./dependencies";
import type { UnderWay } from "./underWay";

/** What the two ways in, HTTP and the socket, are given. */
export interface Entrance extends Pick<
  Dependencies,
  "settings" | "clock" | "log"
> {
  services: Services;
  addressOf: AddressReader;
  underWay: UnderWay;
}
