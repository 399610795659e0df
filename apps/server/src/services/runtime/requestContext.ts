import type { Services } from "..";
import type { AddressReader } from "../../config/clientAddress";
import type { Dependencies } from "../dependencies";
import type { PendingRequests } from "./pendingRequests";

/** What the two ways in, HTTP and the socket, are given. */
export interface RequestContext extends Pick<
  Dependencies,
  "settings" | "clock" | "log"
> {
  services: Services;
  addressOf: AddressReader;
  pending: PendingRequests;
}
