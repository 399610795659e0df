import { networkInterfaces } from "node:os";
import { OperatorError } from "../config/operatorError";

type Interfaces = ReturnType<typeof networkInterfaces>;

/** Virtual machines, containers and VPNs, as Linux, macOS and Windows name their adapters. */
const VIRTUAL_NAME =
  /^(veth|virbr|vmnet|vmware|vboxnet|virtualbox|vnic|docker|podman|lx[cd]|cni|br-|bridge\d|u?tun|tap|wg|tailscale|zt|zerotier)/i;
/** Windows may call VirtualBox's or VMware's adapter just "Ethernet 2". */
const VIRTUAL_MAC = /^(0a:00:27|00:50:56:c0)/;
/** What an adapter gives itself when no router has answered. */
const LINK_LOCAL = /^169\.254\./;
const WIFI_NAME = /^(wl|wi-?fi)/i;
/** Home networks and an iPhone's hotspot first: the later ranges are more often a VPN's or a container's. */
const RANGES = [
  /^192\.168\./,
  /^172\.20\.10\./,
  /^10\./,
  /^(?!169\.254\.)/,
  /./,
];

/** The likeliest to be the phones' network first. */
function rankAdapters(interfaces: Interfaces) {
  return Object.entries(interfaces)
    .flatMap(([name, entries = []]) =>
      entries
        .filter(({ family, internal }) => family === "IPv4" && !internal)
        .map(({ address, mac }) => ({
          address,
          isShared:
            !VIRTUAL_NAME.test(name) &&
            !VIRTUAL_MAC.test(mac) &&
            !LINK_LOCAL.test(address),
          isWifi: WIFI_NAME.test(name),
          range: RANGES.findIndex((range) => range.test(address)),
        })),
    )
    .sort(
      (one, other) =>
        Number(other.isShared) - Number(one.isShared) ||
        Number(other.isWifi) - Number(one.isWifi) ||
        one.range - other.range,
    );
}

export const isEveryInterface = (host: string): boolean =>
  host === "0.0.0.0" || host === "::";

/** This computer's addresses that a phone might reach, the likeliest first. */
export function networkAddresses(
  interfaces = networkInterfaces(),
): [string, ...string[]] {
  const [first, ...others] = rankAdapters(interfaces).map((it) => it.address);
  if (first) return [first, ...others];
  throw new OperatorError(
    "This computer is on no network that a phone could share. Join a Wi-Fi network or a phone's hotspot: it needs no internet.",
  );
}

/**
 * The address to serve on from now. Guests must accept a new certificate after a move, so it stays
 * while it works, and also while the Wi-Fi is away and no other network has come.
 */
export function nextAddress(
  current: string,
  interfaces = networkInterfaces(),
): string {
  const shared = rankAdapters(interfaces)
    .filter(({ isShared }) => isShared)
    .map(({ address }) => address);
  return shared.includes(current) ? current : (shared[0] ?? current);
}
