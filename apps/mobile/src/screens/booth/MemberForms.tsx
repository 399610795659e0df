import { ScreenFocus } from "../../components/Overlay";
import { useMemberForm } from "../../hooks/booth/useMemberForm";
import PersonSheet from "../strips/PersonSheet";
import RemoveGuestDialog from "./RemoveGuestDialog";

/** Remove, Report and Block. They lie outside the room, so that they stay whoever leaves. */
export default function MemberForms() {
  const form = useMemberForm();
  if (!form) return null;
  const { kind, person, isCounting, close } = form;
  return (
    // Nothing may cover a 3-2-1. The form comes back after it, with what was typed.
    <ScreenFocus value={!isCounting}>
      {kind === "remove" ? (
        <RemoveGuestDialog guest={person} onClose={close} />
      ) : (
        <PersonSheet person={person} onClose={close} />
      )}
    </ScreenFocus>
  );
}
