import { Site } from "@booth/protocol";
import { useEffect, useState } from "react";
import { client } from "../../services/appClient";
import { keyValue } from "../../services/device/storage/keyValue";
import { useOnline } from "../useOnline";

const SITE_KEY = "site";

/** Who runs the server and how to sign in to it: as last known, then afresh. Null until either. */
export function useSite(): Site | null {
  const [site, setSite] = useState<Site | null>(null);
  const isOnline = useOnline();

  useEffect(() => {
    async function load() {
      const remembered = await keyValue.read(SITE_KEY, Site);
      setSite((known) => known ?? remembered);
      if (!isOnline) return;
      const fresh = await client.accounts.site();
      setSite(fresh);
      await keyValue.write(SITE_KEY, fresh);
    }
    // Every screen that asks also works without it.
    load().catch(() => undefined);
  }, [isOnline]);

  return site;
}
