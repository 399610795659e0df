import { ADDITIONS, type Addition } from "@booth/protocol";
import { useFocusEffect } from "@react-navigation/native";
import { refreshWallet, useWalletStore } from "../../stores/wallet";

const refresh = () => void refreshWallet();

/** The wallet, fetched afresh whenever its screen comes to the front. */
export function useEmulsion() {
  useFocusEffect(refresh);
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
