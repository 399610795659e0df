import { X509Certificate } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { isIP } from "node:net";
import { join } from "node:path";
import { generate } from "selfsigned";
import { createPrivateFolder } from "../config/privateFiles";

const DAY_MS = 24 * 60 * 60 * 1000;

/**
 * A key and its certificate, as one PEM text. Apple's systems want SHA-2, the host among the
 * alternative names, the server usage and a short life, even of one that a person accepts.
 */
export async function createCertificate(host: string): Promise<string> {
  const hosts = [...new Set([host, "localhost", "127.0.0.1"])];
  const pair = await generate(
    [{ name: "commonName", value: "Shared Photo Booth party" }],
    {
      keyType: "ec",
      algorithm: "sha256",
      // A guest's clock may be behind.
      notBeforeDate: new Date(Date.now() - DAY_MS),
      notAfterDate: new Date(Date.now() + 365 * DAY_MS),
      extensions: [
        { name: "basicConstraints", cA: false, critical: true },
        { name: "keyUsage", digitalSignature: true, critical: true },
        { name: "extKeyUsage", serverAuth: true },
        {
          name: "subjectAltName",
          altNames: hosts.map((one) =>
            isIP(one) ? { type: 7, ip: one } : { type: 2, value: one },
          ),
        },
      ],
    },
  );
  return `${pair.private.trim()}\n${pair.cert.trim()}\n`;
}

/** The same one for as long as it fits, since guests must accept each new one. */
export async function keptCertificate(
  dataDir: string,
  host: string,
): Promise<string> {
  const file = join(createPrivateFolder(dataDir), "party.pem");
  const kept = existsSync(file) ? readFileSync(file, "utf8") : "";
  if (fits(kept, host)) return kept;
  const pem = await createCertificate(host);
  writeFileSync(file, pem, { mode: 0o600 });
  return pem;
}

function fits(pem: string, host: string): boolean {
  // The certificate comes last, so a file that was cut short lacks this.
  if (!pem.includes("-----END CERTIFICATE-----")) return false;
  const certificate = new X509Certificate(pem);
  return (
    Date.parse(certificate.validFrom) < Date.now() &&
    Date.parse(certificate.validTo) > Date.now() + 7 * DAY_MS &&
    Boolean(
      isIP(host) ? certificate.checkIP(host) : certificate.checkHost(host),
    )
  );
}
