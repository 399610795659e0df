import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";
import { client } from "../../services/appClient";
import { onForegroundChange } from "../../services/device/system/foreground";
import { useBlockedIds } from "../account/useBlockedPeople";

const { lobby } = client;
const subscribe = (listener: () => void) => lobby.changed.on(listener);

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
  const { booths, hasMore, error } = useSyncExternalStore(
    subscribe,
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
