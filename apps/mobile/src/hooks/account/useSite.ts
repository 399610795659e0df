import { Site } from "@booth/protocol";
import { useEffect } from "react";
import { create } from "zustand";
import { client } from "../../services/appClient";
import { keyValue } from "../../services/device/storage/keyValue";
import { useOnline } from "../useOnline";

const SITE_KEY = "site";

const useKnownSite = create<{ site: Site | null }>(() => ({ site: null }));

async function load(isOnline: boolean): Promise<void> {
  const remembered = await keyValue.read(SITE_KEY, Site);
  useKnownSite.setState(({ site }) => ({ site: site ?? remembered }));
  if (!isOnline) return;
  const site = await client.accounts.site();
  useKnownSite.setState({ site });
  await keyValue.write(SITE_KEY, site);
}

function useSitePart<Part>(partOf: (site: Site | null) => Part): Part {
  const isOnline = useOnline();
  // Every screen that asks also works without it.
  useEffect(() => void load(isOnline).catch(() => undefined), [isOnline]);
  return useKnownSite(({ site }) => partOf(site));
}

/** Who runs the server and how to sign in to it: as last known, then afresh. Null until either. */
export const useSite = () => useSitePart((site) => site);

/** True unless the operator is known to have switched them off. */
export const useAllowsLiveFrames = () =>
  useSitePart((site) => site?.hasLiveFrames !== false);
