import { ADDITIONS, type Addition } from "@booth/protocol";
import { refreshWallet, useWalletStore } from "../../stores/wallet";
import { useFreshOnFocus } from "../useFreshOnFocus";

const refresh = () => void refreshWallet();

/** The wallet, fetched afresh whenever its screen comes to the front. */
export function useEmulsion() {
  useFreshOnFocus(refresh);
  return { ...useWalletStore(), refresh };
}

/** The free ones are there before the wallet is. */
export function useOwnedAdditions(kind: Addition["kind"]): Addition[] {
  const ownedIds = useWalletStore(({ wallet }) => wallet?.ownedIds);
  return ADDITIONS.filter(
    (addition) =>
      addition.kind === kind &&
      (addition.priceEmulsion === 0 || ownedIds?.includes(addition.id)),
  );
}
