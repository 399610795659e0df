import type { Person } from "@booth/protocol";
import ConfirmDialog from "../../components/ConfirmDialog";
import { usePartyActions } from "../../hooks/party/usePartyActions";
import { showSuccess } from "../../utils/toast";

/** What an organiser is asked about first. */
export type OrganiserAct =
  | { type: "end" | "revoke" | "delete" }
  | { type: "replace"; code: string }
  | { type: "hide"; stripId: string }
  | { type: "bar"; person: Person };

const WORDS = {
  hide: {
    title: "Hide this strip for good?",
    message:
      "It leaves the wall, the screen and the download, and nobody can bring it back. Those in it keep it, private.",
    confirmLabel: "Hide strip",
    result: "The strip is hidden.",
  },
  replace: {
    title: "Replace the code?",
    message:
      "The old code, its table cards and the screen's link stop working. Guests who have already sat down can go on.",
    confirmLabel: "Replace the code",
    result: "The party has a new code.",
  },
  revoke: {
    title: "Revoke the screen's link?",
    message:
      "Every screen of this party goes blank. “Show on a screen” makes a new link.",
    confirmLabel: "Revoke link",
    result: "The screen's link no longer works.",
  },
  end: {
    title: "End the party?",
    message:
      "Its code stops working for good. Shoots under way finish, and the wall and the download stay.",
    confirmLabel: "End party",
    result: "The party has ended.",
  },
  delete: {
    title: "Delete the party?",
    message:
      "You lose its wall and its download for good, so download first. Each strip stays with those in it, private.",
    confirmLabel: "Delete party",
    result: "The party was deleted.",
  },
};

const barWordsOf = ({ displayName }: Person) => ({
  title: `Bar ${displayName}?`,
  message:
    "They lose their seat and can't sit down again. Under a new name they can return, until you replace the code. Their strips stay on the wall unless you hide them.",
  confirmLabel: "Bar guest",
  result: `${displayName} is barred.`,
});

interface OrganiserDialogProps {
  partyId: string;
  act: OrganiserAct;
  /** In place of `onClose`, once it has worked. */
  onDone?: () => void;
  onClose: () => void;
}

export default function OrganiserDialog({
  partyId,
  act,
  onClose,
  onDone = onClose,
}: OrganiserDialogProps) {
  const tasks = usePartyActions(partyId);
  const { result, ...question } =
    act.type === "bar" ? barWordsOf(act.person) : WORDS[act.type];

  function run() {
    switch (act.type) {
      case "hide":
        return tasks.hiding.run(act.stripId);
      case "bar":
        return tasks.barring.run(act.person.id);
      case "replace":
        return tasks.replacing.run(act.code);
      case "revoke":
        return tasks.revoking.run();
      case "end":
        return tasks.ending.run();
      case "delete":
        return tasks.deleting.run();
    }
  }
  async function handleConfirm() {
    if (!(await run())) return;
    showSuccess(result);
    onDone();
  }

  return (
    <ConfirmDialog
      {...question}
      visible
      destructive
      busy={Object.values(tasks).some(({ busy }) => busy)}
      onConfirm={() => void handleConfirm()}
      onCancel={onClose}
    />
  );
}
