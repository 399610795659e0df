import { useQuery } from "@tanstack/react-query";
import { queries, queryClient } from "../../stores/cache";
import { useOnline } from "../useOnline";

/** Who runs the server and how to sign in to it: as last known, then afresh. Null until either. */
export const useSite = () =>
  useQuery({ ...queries.site(), enabled: useOnline() }, queryClient).data ??
  null;

/** True unless the operator is known to have switched them off. */
export const useAllowsLiveFrames = () => useSite()?.hasLiveFrames !== false;

/** The server is a computer on the local network, with a certificate of its own. */
export const useIsLocalHttps = () => useSite()?.isLocalHttps === true;
