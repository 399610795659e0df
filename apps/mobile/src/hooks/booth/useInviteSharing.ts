import { inviteMessage, invitePath } from "@booth/protocol";
import {
  copyText,
  shareText,
} from "../../services/device/sharing/inviteSharing";
import { useInviteStore } from "../../stores/invite";
import { showError, showSuccess } from "../../utils/toast";

async function copy(text: string, success: string): Promise<void> {
  if (await copyText(text)) showSuccess(success);
  else showError("Copying isn't allowed here. Read the code out instead.");
}

export function useInviteSharing(code: string) {
  const link = useInviteStore((state) => state.origin) + invitePath(code);

  async function shareInvite() {
    const message = inviteMessage(code, link);
    if (await shareText(message)) return;
    await copy(message, "Invite copied. Paste it to your friends.");
  }

  return { link, shareInvite, copyCode: () => copy(code, "Code copied") };
}
