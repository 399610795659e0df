import { networkInterfaces } from "node:os";
import { OperatorError } from "../config/operatorError";

/** Home networks and an iPhone's hotspot first: the later ranges are more often a VPN's or a container's. */
const RANGES = [
  /^192\.168\./,
  /^172\.20\.10\./,
  /^10\./,
  /^(?!169\.254\.)/,
  /./,
];

const rankOf = (address: string) =>
  RANGES.findIndex((range) => range.test(address));

export const isEveryInterface = (host: string): boolean =>
  host === "0.0.0.0" || host === "::";

/** This computer's addresses that a phone might reach, the likeliest first. */
export function networkAddresses(): [string, ...string[]] {
  const [first, ...others] = Object.values(networkInterfaces())
    .flatMap((entries) => entries ?? [])
    .filter(({ family, internal }) => family === "IPv4" && !internal)
    .map(({ address }) => address)
    .sort((one, other) => rankOf(one) - rankOf(other));
  if (first) return [first, ...others];
  throw new OperatorError(
    "This computer is on no network that a phone could share. Join a Wi-Fi network or a phone's hotspot: it needs no internet.",
  );
}
