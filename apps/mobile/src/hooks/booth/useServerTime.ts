import { useEffect, useState } from "react";
import { client } from "../../services/appClient";

/** The time on the server's clock, read again every `everyMs`. */
export function useServerTime(everyMs: number): number {
  const [now, setNow] = useState(() => client.clock.serverNow());
  useEffect(() => {
    const timer = setInterval(() => setNow(client.clock.serverNow()), everyMs);
    // The first probe can show that the device's own clock was far out.
    const stopListening = client.clock.probed.on(() => {
      const actual = client.clock.serverNow();
      setNow((shown) => (Math.abs(actual - shown) > everyMs ? actual : shown));
    });
    return () => {
      clearInterval(timer);
      stopListening();
    };
  }, [everyMs]);
  return now;
}
