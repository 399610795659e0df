import NetInfo from "@react-native-community/netinfo";
import { watchNetwork } from "./network";

test("netinfo never asks a host but ours", () => {
  const [[configuration]] = NetInfo.configure.mock.calls;
  expect(configuration.reachabilityUrl).toBe(
    "https://booth.example.org/health",
  );
});

test("an unknown connection does not show as offline", () => {
  const reports = [];
  watchNetwork((connected) => reports.push(connected));
  const [[tell]] = NetInfo.addEventListener.mock.calls;
  for (const isConnected of [null, false, true]) tell({ isConnected });
  expect(reports).toEqual([true, false, true]);
});
