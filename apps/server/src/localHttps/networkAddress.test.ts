import { expect, test } from "vitest";
import { networkAddresses, nextAddress } from "./networkAddress";

const at = (address: string, mac = "a4:83:e7:00:00:01") => [
  {
    address,
    mac,
    family: "IPv4" as const,
    internal: false,
    netmask: "",
    cidr: null,
  },
];

test.each([
  { virbr0: at("192.168.122.1"), wlp3s0: at("10.0.0.7") },
  { bridge100: at("192.168.64.1"), utun4: at("10.8.0.2"), en0: at("10.0.0.7") },
  { "vEthernet (WSL)": at("192.168.80.1"), "Wi-Fi": at("10.0.0.7") },
  {
    "Ethernet 2": at("192.168.56.1", "0a:00:27:00:00:05"),
    Ethernet: at("10.0.0.7"),
  },
  { unheardOf0: at("192.168.9.1"), wlan0: at("10.0.0.7") },
  { wlan0: at("169.254.3.4"), eth0: at("10.0.0.7") },
])("the network that phones share comes first (%#)", (interfaces) => {
  const addresses = networkAddresses(interfaces);
  expect(addresses[0]).toBe("10.0.0.7");
  expect(addresses).toHaveLength(Object.keys(interfaces).length);
});

test("the address moves only once it is lost and another network has come", () => {
  const docker0 = at("172.17.0.1");
  const wlan0 = at("192.168.1.20");
  expect(nextAddress("10.0.0.7", { eth0: at("10.0.0.7"), wlan0 })).toBe(
    "10.0.0.7",
  );
  expect(nextAddress("10.0.0.7", { docker0 })).toBe("10.0.0.7");
  expect(nextAddress("10.0.0.7", { docker0, wlan0 })).toBe("192.168.1.20");
  expect(nextAddress("172.17.0.1", { docker0, wlan0 })).toBe("192.168.1.20");
});
