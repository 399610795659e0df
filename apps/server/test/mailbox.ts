import { once } from "node:events";
import type { AddressInfo } from "node:net";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { createCertificate } from "../src/localHttps/certificate";

const fromQuotedPrintable = (source: string) =>
  source.replaceAll("=\r\n", "").replaceAll("=3D", "=");

/** A real SMTP server on loopback, which wants a password and keeps what it is sent. */
export async function openMailbox(security?: "TLS" | "STARTTLS") {
  const mails: {
    to: string[];
    source: string;
    link: string;
    secure: boolean;
  }[] = [];
  const pem = security && (await createCertificate("localhost"));
  const smtp = new SMTPServer({
    secure: security === "TLS",
    ...(pem ? { key: pem, cert: pem } : { disabledCommands: ["STARTTLS"] }),
    disableReverseLookup: true,
    onAuth({ password }, _, done) {
      if (password === "p@ss/word") done(null, { user: "booth" });
      else done(new Error("Wrong password"));
    },
    onData(stream, { envelope, secure }, done) {
      void text(stream).then((raw) => {
        const source = fromQuotedPrintable(raw);
        const to = envelope.rcptTo.map(({ address }) => address);
        mails.push({
          to,
          source,
          secure,
          link: /^http\S+/m.exec(source)?.[0] ?? "",
        });
        done();
      });
    },
    // A client that rejects the certificate hangs up.
  }).on("error", () => undefined);
  const listener = smtp.listen(0, "127.0.0.1");
  await once(listener, "listening");
  const { port } = listener.address() as AddressInfo;

  return {
    mails,
    pem,
    env: {
      SMTP_URL: `smtp${security === "TLS" ? "s" : ""}://booth:p%40ss%2Fword@127.0.0.1:${port}`,
      MAIL_FROM: "Booth <booth@example.test>",
    },
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
