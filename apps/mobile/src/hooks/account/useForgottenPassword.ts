import type { Site } from "@booth/protocol";
import { useState } from "react";
import { client } from "../../services/appClient";
import { useTask } from "../useTask";

/** Mails a reset link, or says whom to ask where the server sends no mail. */
export function useForgottenPassword(
  site: Site | null,
  askForEmail: () => string | undefined,
) {
  const [notice, setNotice] = useState<string | null>(null);

  const { run, busy } = useTask(async () => {
    setNotice(null);
    if (site?.sendsMail === false) {
      const operator = site.operatorName ?? "whoever runs this server";
      const contact = site.operatorContact ? ` (${site.operatorContact})` : "";
      setNotice(`Ask ${operator}${contact} for a link to reset your password.`);
      return;
    }
    const email = askForEmail();
    if (!email) return;
    await client.accounts.askForReset(email);
    setNotice(
      `If ${email} has an account, a reset link is on its way. It works for an hour.`,
    );
  });

  return { notice, busy, ask: () => void run() };
}
