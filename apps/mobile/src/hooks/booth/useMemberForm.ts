import { isBeforeLab, type Person } from "@booth/protocol";
import { useEffect } from "react";
import { shootSession } from "../../services/appShoot";
import { useBoothStore } from "../../stores/booth";
import type { MemberForm } from "../../types/booth";
import { useSignal } from "../useSignal";

export function openMemberForm(kind: MemberForm["kind"], person: Person): void {
  const boothId = useBoothStore.getState().room?.booth.id;
  if (boothId)
    useBoothStore.setState({ memberForm: { kind, person, boothId } });
}

const close = () => useBoothStore.setState({ memberForm: null });

export function useMemberForm() {
  const form = useBoothStore((state) => state.memberForm);
  const boothId = useBoothStore((state) => state.room?.booth.id);
  const isCounting = useSignal(shootSession.changed, () =>
    ["counting", "taking"].includes(shootSession.snapshot.stage),
  );
  // A report outlasts the booth, but nobody can be removed from one that I have left.
  const isMoot = form?.kind === "remove" && form.boothId !== boothId;
  useEffect(() => {
    if (isMoot) close();
  }, [isMoot]);
  return form && { ...form, isCounting, close };
}

/** Whether my block of this person would also remove them from a booth that I host. */
export const useIsMyGuest = (personId: string): boolean =>
  useBoothStore(({ room, memberForm: form }) => {
    if (!room?.isHost || !isBeforeLab(room.booth)) return false;
    const wasHere =
      form?.boothId === room.booth.id && form.person.id === personId;
    return (
      wasHere || room.booth.seats.some(({ person }) => person.id === personId)
    );
  });
