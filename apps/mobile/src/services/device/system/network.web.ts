export function watchNetwork(listener: (connected: boolean) => void): void {
  const report = () => listener(navigator.onLine);
  addEventListener("online", report);
  addEventListener("offline", report);
  report();
}
