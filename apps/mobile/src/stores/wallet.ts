import { isRefusal, Wallet, type Receipt } from "@booth/protocol";
import { create } from "zustand";
import { PRIVATE } from "../config/storage";
import { client } from "../services/appClient";
import { keyValue } from "../services/device/storage/keyValue";
import { uncreditedReceipts } from "../services/device/storage/uncreditedReceipts";
import { billing } from "../services/device/system/billing";
import { showError, showSuccess } from "../utils/toast";

const WALLET_KEY = `${PRIVATE}wallet`;
const FIRST_RETRY_MS = 2000;
const SLOWEST_RETRY_MS = 60_000;

interface WalletState {
  wallet: Wallet | null;
  /** Packs that are paid for, and that the server has yet to credit. */
  pending: Receipt[];
  /** Why the last refresh failed. */
  error: unknown;
}

export const useWalletStore = create<WalletState>(() => ({
  wallet: null,
  pending: [],
  error: null,
}));

let lastTurn: Promise<unknown> = Promise.resolve();
let retry: ReturnType<typeof setTimeout> | undefined;
let retryMs = FIRST_RETRY_MS;

/** One call at a time, so that an older balance never replaces a newer one. */
function inTurn(call: () => Promise<Wallet>): Promise<void> {
  const turn = client.credentials.guard(lastTurn).then(async () => {
    const wallet = await call();
    useWalletStore.setState({ wallet, error: null });
    await keyValue.write(WALLET_KEY, wallet);
  });
  lastTurn = Promise.allSettled([turn]);
  return turn;
}

/** Shows the receipts that wait, and tries them again for as long as any does. */
function setPending(pending: Receipt[]): void {
  useWalletStore.setState({ pending });
  clearTimeout(retry);
  if (pending.length > 0)
    retry = setTimeout(() => void refreshWallet(), retryMs);
  retryMs = pending.length
    ? Math.min(2 * retryMs, SLOWEST_RETRY_MS)
    : FIRST_RETRY_MS;
}

const receiptsOf = (userId: string) =>
  client.credentials.guard(uncreditedReceipts.of(userId));

/** Fetches the wallet, after sending again any receipt that was never credited. It never rejects. */
export async function refreshWallet(): Promise<void> {
  const { userId } = client.credentials;
  if (!userId) return;
  await inTurn(async () => {
    for (const receipt of await receiptsOf(userId)) {
      await redeem(userId, receipt).then(
        () => showSuccess("Your earlier purchase has been added."),
        (error: unknown) => {
          if (isRefusal(error, "cancelled")) throw error;
          if (isRefusal(error, "receipt_refused")) showError(error);
        },
      );
    }
    setPending(await receiptsOf(userId));
    return client.emulsion.wallet();
  }).catch((error: unknown) => {
    if (!isRefusal(error, "cancelled")) useWalletStore.setState({ error });
  });
}

/** The reply may be all that was lost, so after a failure the wallet has the last word. */
export async function buyAddition(additionId: string): Promise<void> {
  try {
    await inTurn(() => client.emulsion.buyAddition(additionId));
  } catch (error) {
    await refreshWallet();
    if (!useWalletStore.getState().wallet?.ownedIds.includes(additionId))
      throw error;
  }
}

/** "pending" means paid for and kept on the device, to be credited by a later refresh. */
export async function buyPack(
  packId: string,
): Promise<"credited" | "pending" | "cancelled"> {
  const { userId } = client.credentials;
  if (!userId) return "cancelled";
  // Kept even if the session ends while the store has the screen.
  const paid = billing.buy(packId).then(async (receipt) => {
    if (receipt)
      await Promise.allSettled([uncreditedReceipts.add(userId, receipt)]);
    return receipt;
  });
  const receipt = await client.credentials.guard(paid);
  if (!receipt) return "cancelled";
  try {
    await inTurn(() => redeem(userId, receipt));
    return "credited";
  } catch (error) {
    if (isRefusal(error, "receipt_refused") || isRefusal(error, "cancelled"))
      throw error;
    setPending(await receiptsOf(userId));
    return "pending";
  }
}

/** The device keeps a receipt until the server has credited it or refused it for good. */
async function redeem(userId: string, receipt: Receipt): Promise<Wallet> {
  const wallet = await client.emulsion
    .redeem(receipt)
    .catch(async (error: unknown) => {
      if (isRefusal(error, "receipt_refused"))
        await uncreditedReceipts.remove(userId, receipt);
      throw error;
    });
  const finished = billing
    .finish(receipt)
    .then(() => uncreditedReceipts.remove(userId, receipt));
  await client.credentials.guard(finished);
  return wallet;
}

/** What the device remembers serves a launch with no network. */
export async function restoreWallet(): Promise<void> {
  const remembered = await keyValue.read(WALLET_KEY, Wallet);
  useWalletStore.setState(({ wallet }) => ({ wallet: wallet ?? remembered }));
}

export function resetWallet(): void {
  setPending([]);
  useWalletStore.setState(useWalletStore.getInitialState());
}
