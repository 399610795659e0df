import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useSyncExternalStore } from "react";
import { client } from "../../services/appClient";
import { unwatchLobby } from "../../services/cache/lobbyQuery";
import {
  isInForeground,
  onForegroundChange,
} from "../../services/device/system/foreground";
import { queries } from "../../stores/cache";
import { useBlockedIds } from "../account/useBlockedPeople";
import { usePagedList } from "../usePagedList";

/** The live Lobby, while the screen that calls this is in view. */
export function useLobby(isWanted: boolean) {
  const isWatched =
    useSyncExternalStore(onForegroundChange, isInForeground) && isWanted;
  const list = usePagedList(queries.lobby(), isWatched);
  useFocusEffect(
    useCallback(
      () => (isWatched ? () => unwatchLobby(client) : undefined),
      [isWatched],
    ),
  );
  const blockedIds = useBlockedIds();
  const items = list.items.filter(({ host }) => !blockedIds.includes(host.id));
  return { ...list, items };
}
