import { ADDITIONS, TEST_STORE, type Addition } from "@booth/protocol";
import type { Repositories } from "../../repositories/store";
import type { Dependencies } from "../dependencies";
import type { Caller } from "./sessionService";

export interface Buyer extends Caller {
  /** The request came from the server's own machine, through no proxy. */
  isLocal: boolean;
}

export function verifiersFor(
  { verifiers, settings }: Dependencies,
  { isLocal }: Buyer,
) {
  const real = verifiers.filter(({ store }) => store !== TEST_STORE);
  // A proxy can pass for a local browser, so fakes never count where Emulsion costs money.
  const allowsFakes = real.length === 0 && settings.isLocalRun && isLocal;
  return allowsFakes ? verifiers : real;
}

/** What someone may use. Where they could never get Emulsion, that is everything. */
export async function additionsOf(
  deps: Dependencies,
  buyer: Buyer,
  { ownerships }: Repositories = deps.store,
): Promise<readonly Addition[]> {
  return verifiersFor(deps, buyer).length > 0
    ? ownerships.additionsOf(buyer.userId)
    : ADDITIONS;
}

export async function ownsFrame(
  deps: Dependencies,
  buyer: Buyer,
  tx: Repositories,
  frameStyleId: string,
): Promise<boolean> {
  const owned = await additionsOf(deps, buyer, tx);
  return owned.some(({ id, kind }) => kind === "frame" && id === frameStyleId);
}
