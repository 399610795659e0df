import type { Party } from "@booth/protocol";
import { useState } from "react";
import { Platform } from "react-native";
import { SERVER_URL } from "../../config/environment";
import { client } from "../../services/appClient";
import { openPage } from "../../services/device/sharing/browserLinks";
import { copyText } from "../../services/device/sharing/inviteSharing";
import { useInviteStore } from "../../stores/invite";
import { showError, showSuccess } from "../../utils/toast";
import { useTask } from "../useTask";

/** A new secret link to the party's screen. A browser opens it at once, in another tab. */
export function useScreenLink({ id }: Party) {
  const origin = useInviteStore((state) => state.origin);
  const [path, setPath] = useState<string | null>(null);
  const link = path && origin + path;

  const making = useTask(async () => {
    const made = await client.parties.screenLink(id, "");
    setPath(made);
    // At this device's own address for the server, which raises no warning on local HTTPS.
    if (Platform.OS === "web") await openPage(SERVER_URL + made);
  });
  async function copy() {
    if (link && (await copyText(link))) showSuccess("Link copied");
    else showError("Copying isn't allowed here. Select the link instead.");
  }
  return {
    link,
    making,
    open: () => void openPage(SERVER_URL + path).catch(showError),
    copy: () => void copy(),
    forget: () => setPath(null),
  };
}
