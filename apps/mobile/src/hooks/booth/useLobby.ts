import { useFocusEffect } from "@react-navigation/native";
import { useCallback } from "react";
import { client } from "../../services/appClient";
import { onForegroundChange } from "../../services/device/system/foreground";
import { useBlockedIds } from "../account/useBlockedPeople";
import { useSignal } from "../useSignal";

const { lobby } = client;

function watchWhileInFront(): () => void {
  lobby.watch();
  const stop = onForegroundChange((active) =>
    active ? lobby.watch() : lobby.unwatch(),
  );
  return () => {
    stop();
    lobby.unwatch();
  };
}

/** The live Lobby, while the screen that calls this is in view. */
export function useLobby(isWanted: boolean) {
  useFocusEffect(
    useCallback(() => (isWanted ? watchWhileInFront() : undefined), [isWanted]),
  );
  const blockedIds = useBlockedIds();
  const { booths, hasMore, error } = useSignal(
    lobby.changed,
    () => lobby.lobby,
  );
  return {
    booths: (booths ?? []).filter(({ host }) => !blockedIds.includes(host.id)),
    loading: booths === null,
    hasMore,
    error,
    loadMore: () => void lobby.loadMore(),
    retry: () => lobby.watch(),
  };
}
