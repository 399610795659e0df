import {
  REPORT_NOTE_LIMIT,
  ReportReason,
  type ReportSubject,
} from "@booth/protocol";
import { useState } from "react";
import Button from "../../components/Button";
import ChoiceGroup from "../../components/ChoiceGroup";
import ChoiceRow from "../../components/ChoiceRow";
import ConfirmDialog from "../../components/ConfirmDialog";
import Sheet from "../../components/Sheet";
import TextField from "../../components/TextField";
import { useSafetyActions } from "../../hooks/account/useSafetyActions";
import { showSuccess } from "../../utils/toast";

const REASONS: Record<ReportReason, string> = {
  no_consent: "Shown without consent",
  sexual: "Nudity or sexual content",
  abuse: "Harassment, hate or violence",
  spam: "Spam",
  other: "Something else",
};

interface ReportSheetProps {
  title: string;
  subject: ReportSubject;
  onClose: () => void;
}

export default function ReportSheet({
  title,
  subject,
  onClose,
}: ReportSheetProps) {
  const [reason, setReason] = useState<ReportReason | null>(null);
  const [note, setNote] = useState("");
  const [isDiscarding, setDiscarding] = useState(false);
  const { reporting } = useSafetyActions();

  async function handleSend() {
    if (!reason || !(await reporting.run({ subject, reason, note }))) return;
    showSuccess("Thank you. Your report was sent.");
    onClose();
  }

  if (isDiscarding) {
    return (
      <ConfirmDialog
        visible
        title="Discard this report?"
        confirmLabel="Discard"
        cancelLabel="Keep writing"
        destructive
        onConfirm={onClose}
        onCancel={() => setDiscarding(false)}
      />
    );
  }
  return (
    <Sheet
      visible
      busy={reporting.busy}
      title={title}
      subtitle="It goes to whoever runs this service. Nobody else is told."
      onClose={note.trim() ? () => setDiscarding(true) : onClose}
      footer={
        <Button
          label="Send report"
          disabled={!reason}
          busy={reporting.busy}
          onPress={() => void handleSend()}
        />
      }
    >
      <ChoiceGroup label="Reason" className="gap-2">
        {ReportReason.options.map((option) => (
          <ChoiceRow
            key={option}
            label={REASONS[option]}
            selected={option === reason}
            onSelect={() => setReason(option)}
          />
        ))}
      </ChoiceGroup>
      <TextField
        label="Details (optional)"
        value={note}
        onChangeText={setNote}
        maxLength={REPORT_NOTE_LIMIT}
      />
    </Sheet>
  );
}
