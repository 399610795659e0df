import { useEffect, useState } from "react";
import { client } from "../services/appClient";

/** The time on the server's clock, read again every `everyMs`. */
export function useServerTime(everyMs: number): number {
  const [now, setNow] = useState(() => client.clock.serverNow());
  useEffect(() => {
    const timer = setInterval(() => setNow(client.clock.serverNow()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
