import type { Addition } from "@booth/protocol";
import { useEffect, useState } from "react";
import { billing } from "../../services/device/system/billing";
import { buyAddition, buyPack } from "../../stores/wallet";
import type { Pack } from "../../types/billing";
import { showNotice, showSuccess } from "../../utils/toast";
import { useEmulsion } from "./useEmulsion";
import { useTask } from "../useTask";

/** Null while the store is being asked, and empty when it has nothing that the server would credit. */
function usePacks(isOnSale: boolean): Pack[] | null {
  const [packs, setPacks] = useState<Pack[] | null>(null);
  useEffect(() => {
    if (isOnSale) billing.listPacks().then(setPacks, () => setPacks([]));
  }, [isOnSale]);
  return isOnSale ? packs : [];
}

export function usePrintLab() {
  const emulsion = useEmulsion();
  const packs = usePacks(
    emulsion.wallet?.stores.includes(billing.store) ?? false,
  );
  const [chosenId, setChosenId] = useState<string | null>(null);

  const { run, busy } = useTask(async (item: Pack | Addition) => {
    setChosenId(item.id);
    if ("kind" in item) {
      await buyAddition(item.id);
      showSuccess(`${item.name} is yours.`);
      return;
    }
    const outcome = await buyPack(item.id);
    if (outcome === "credited") showSuccess(`${item.emulsion} Emulsion added.`);
    if (outcome === "pending") {
      showNotice(
        "Your purchase is safe. It will be added once the server confirms it.",
      );
    }
  });

  return {
    ...emulsion,
    packs,
    buyingId: busy ? chosenId : null,
    buy: (item: Pack | Addition) => void run(item),
  };
}
