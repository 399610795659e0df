import type { Strip } from "@booth/protocol";
import { useState } from "react";
import Sheet from "../../components/Sheet";
import SheetAction from "../../components/SheetAction";
import OrganiserDialog from "../party/OrganiserDialog";
import RemoveCutDialog from "./RemoveCutDialog";
import ReportSheet from "./ReportSheet";

interface StripMenuProps {
  strip: Strip;
  isMember: boolean;
  /** The party that shows the strip, if I organise it. */
  myPartyId?: string;
  onRemoved: () => void;
  onClose: () => void;
}

/** Report a strip, take my cut out of it, or hide it at my party. */
export default function StripMenu({
  strip: { id, members },
  isMember,
  myPartyId,
  onRemoved,
  onClose,
}: StripMenuProps) {
  const [step, setStep] = useState<"report" | "remove" | "hide">();
  if (step === "report") {
    return (
      <ReportSheet
        title="Report this strip"
        subject={{ kind: "strip", id }}
        onClose={onClose}
      />
    );
  }
  if (step === "remove") {
    return (
      <RemoveCutDialog
        stripId={id}
        members={members}
        onRemoved={onRemoved}
        onClose={onClose}
      />
    );
  }
  if (step === "hide" && myPartyId) {
    return (
      <OrganiserDialog
        partyId={myPartyId}
        act={{ type: "hide", stripId: id }}
        onDone={onRemoved}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet visible title="This strip" onClose={onClose}>
      <SheetAction
        icon="flag-outline"
        label="Report this strip"
        onPress={() => setStep("report")}
      />
      {isMember && (
        <SheetAction
          icon="trash-outline"
          label="Remove my cut"
          danger
          onPress={() => setStep("remove")}
        />
      )}
      {myPartyId && (
        <SheetAction
          icon="eye-off-outline"
          label="Hide from the party"
          danger
          onPress={() => setStep("hide")}
        />
      )}
    </Sheet>
  );
}
