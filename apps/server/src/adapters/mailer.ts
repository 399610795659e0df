import { isLoopback } from "@booth/protocol";
import { createTransport } from "nodemailer";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** Short enough that the person who asked is still waiting for the answer. */
const TIMEOUT_MS = "8000";

export function smtpMailer({
  url,
  from,
}: {
  url: string;
  from: string;
}): Mailer {
  const address = new URL(url);
  // Nodemailer reads its options from the query, where the operator's own come first.
  const defaults = {
    // Otherwise a missing STARTTLS would send the password and the link in the clear.
    requireTLS: String(!isLoopback(address.hostname)),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaults)) {
    if (!address.searchParams.has(name)) address.searchParams.set(name, value);
  }
  const transport = createTransport(address.href);

  return {
    async send({ to, subject, text }) {
      await transport.sendMail({
        from,
        to: { name: "", address: to },
        subject,
        text,
      });
    },
  };
}
