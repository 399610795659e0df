import { isRefusal, Refusal, Wallet, type Receipt } from "@booth/protocol";
import { create } from "zustand";
import { PRIVATE } from "../config/storage";
import { client } from "../services/appClient";
import { billing } from "../services/device/system/billing";
import { keyValue } from "../services/device/storage/keyValue";
import { uncreditedReceipts } from "../services/device/storage/uncreditedReceipts";
import { showError, showSuccess } from "../utils/toast";

const WALLET_KEY = `${PRIVATE}wallet`;

interface WalletState {
  wallet: Wallet | null;
  /** Why the last refresh failed. */
  error: unknown;
}

export const useWalletStore = create<WalletState>(() => ({
  wallet: null,
  error: null,
}));

let lastTurn: Promise<unknown> = Promise.resolve();

/** One call at a time, so an older balance never replaces a newer one, and only for the buyer's own session. */
function inTurn(call: (userId: string) => Promise<Wallet>): Promise<void> {
  const { userId } = client.credentials;
  const isStillMine = () => userId === client.credentials.userId;
  const turn = lastTurn.then(async () => {
    if (!userId || !isStillMine()) throw new Refusal("unauthorized");
    const wallet = await call(userId);
    if (!isStillMine()) return;
    useWalletStore.setState({ wallet, error: null });
    await Promise.allSettled([keyValue.write(WALLET_KEY, wallet)]);
  });
  lastTurn = Promise.allSettled([turn]);
  return turn;
}

/** What the device remembers, for a launch with no network. */
export async function restoreWallet(): Promise<void> {
  const remembered = await keyValue.read(WALLET_KEY, Wallet);
  useWalletStore.setState(({ wallet }) => ({ wallet: wallet ?? remembered }));
}

export function forgetWallet(): void {
  useWalletStore.setState(useWalletStore.getInitialState());
}

/** Fetches the wallet, after sending again any receipt that was never credited. It never rejects. */
export function refreshWallet(): Promise<void> {
  return inTurn(async (userId) => {
    for (const receipt of await uncreditedReceipts.of(userId)) {
      await redeem(userId, receipt).then(
        () => showSuccess("Your earlier purchase has been added."),
        (error: unknown) => {
          if (isRefusal(error, "receipt_refused")) showError(error);
        },
      );
    }
    return client.emulsion.wallet();
  }).catch((error: unknown) => {
    if (!isRefusal(error, "unauthorized")) useWalletStore.setState({ error });
  });
}

export function buyAddition(additionId: string): Promise<void> {
  return inTurn(() => client.emulsion.buyAddition(additionId));
}

/** "pending" means paid for and kept on the device, to be credited by a later refresh. */
export async function buyPack(
  packId: string,
): Promise<"credited" | "pending" | "cancelled"> {
  const { userId } = client.credentials;
  const receipt = userId && (await billing.buy(packId));
  if (!receipt) return "cancelled";
  await Promise.allSettled([uncreditedReceipts.add(userId, receipt)]);
  if (userId !== client.credentials.userId) return "pending";
  try {
    await inTurn(() => redeem(userId, receipt));
    return "credited";
  } catch (error) {
    if (isRefusal(error, "receipt_refused")) throw error;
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
  await billing.finish(receipt);
  await uncreditedReceipts.remove(userId, receipt);
  return wallet;
}
