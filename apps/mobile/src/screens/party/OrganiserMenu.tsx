import type { Party } from "@booth/protocol";
import Sheet from "../../components/Sheet";
import SheetAction from "../../components/SheetAction";
import { useSeatTaking } from "../../hooks/booth/useSeatTaking";
import type { OrganiserAct } from "./OrganiserDialog";

interface OrganiserMenuProps {
  party: Party;
  onGuests: () => void;
  onAct: (act: OrganiserAct) => void;
  onClose: () => void;
}

export default function OrganiserMenu({
  party: { code, hasScreen },
  onGuests,
  onAct,
  onClose,
}: OrganiserMenuProps) {
  const { takeSeat } = useSeatTaking();
  return (
    <Sheet visible title="This party" onClose={onClose}>
      <SheetAction
        icon="people-outline"
        label="Guests"
        description="See who has come, or bar someone."
        onPress={() => {
          onClose();
          onGuests();
        }}
      />
      {code && (
        <>
          <SheetAction
            icon="camera-outline"
            label="Take a seat yourself"
            onPress={() => {
              onClose();
              void takeSeat({ type: "join", to: { code } });
            }}
          />
          <SheetAction
            icon="refresh-outline"
            label="Replace the code"
            onPress={() => onAct({ type: "replace", code })}
          />
        </>
      )}
      {hasScreen && (
        <SheetAction
          icon="tv-outline"
          label="Revoke the screen's link"
          onPress={() => onAct({ type: "revoke" })}
        />
      )}
      <SheetAction
        icon="trash-outline"
        label="Delete party"
        danger
        onPress={() => onAct({ type: "delete" })}
      />
    </Sheet>
  );
}
