import type { Strip } from "@booth/protocol";
import { useState } from "react";
import Sheet from "../../components/Sheet";
import SheetAction from "../../components/SheetAction";
import RemoveCutDialog from "./RemoveCutDialog";
import ReportSheet from "./ReportSheet";

interface StripMenuProps {
  strip: Strip;
  isMember: boolean;
  onRemoved: () => void;
  onClose: () => void;
}

/** Report a strip, or take my cut out of it. */
export default function StripMenu({
  strip: { id, members },
  isMember,
  onRemoved,
  onClose,
}: StripMenuProps) {
  const [step, setStep] = useState<"report" | "remove">();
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
    </Sheet>
  );
}
