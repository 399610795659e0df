import type { Person } from "@booth/protocol";
import { useState } from "react";
import Sheet from "../../components/Sheet";
import SheetAction from "../../components/SheetAction";
import {
  useBlockedIds,
  useBlocking,
} from "../../hooks/account/useBlockedPeople";
import { useIsMyGuest } from "../../hooks/booth/useMemberForm";
import { showSuccess } from "../../utils/toast";
import OrganiserDialog from "../party/OrganiserDialog";
import ReportSheet from "./ReportSheet";

interface PersonSheetProps {
  person: Person;
  /** The party that they are at, if I organise it. */
  myPartyId?: string;
  onBlocked?: () => void;
  onClose: () => void;
}

/** Report, block or unblock someone, or bar them from my party. */
export default function PersonSheet({
  person,
  myPartyId,
  onBlocked,
  onClose,
}: PersonSheetProps) {
  const { id, displayName } = person;
  const [step, setStep] = useState<"report" | "bar">();
  const isBlocked = useBlockedIds().includes(id);
  const blocking = useBlocking();
  const removal = useIsMyGuest(id)
    ? " They lose their seat, and the booth gets a new code."
    : "";

  async function handleBlock() {
    if (!(await blocking.run(id, !isBlocked))) return;
    showSuccess(`${displayName} is ${isBlocked ? "unblocked" : "blocked"}.`);
    onClose();
    if (!isBlocked) onBlocked?.();
  }

  if (step === "bar" && myPartyId) {
    return (
      <OrganiserDialog
        partyId={myPartyId}
        act={{ type: "bar", person }}
        onClose={onClose}
      />
    );
  }
  if (step === "report") {
    return (
      <ReportSheet
        title={`Report ${displayName}`}
        subject={{ kind: "person", id }}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible busy={blocking.busy} title={displayName} onClose={onClose}>
      <SheetAction
        icon="flag-outline"
        label="Report"
        description="Tell whoever runs this service."
        onPress={() => setStep("report")}
      />
      <SheetAction
        icon="ban-outline"
        label={isBlocked ? "Unblock" : "Block"}
        description={
          isBlocked
            ? "You can share a booth again."
            : `You won't share a booth, or see each other's strips in the Archive. Those that you are both in stay in Rolls.${removal}`
        }
        danger={!isBlocked}
        onPress={() => void handleBlock()}
      />
      {myPartyId && (
        <SheetAction
          icon="exit-outline"
          label="Bar from the party"
          danger
          onPress={() => setStep("bar")}
        />
      )}
    </Sheet>
  );
}
