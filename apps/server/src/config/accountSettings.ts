import { isLoopback } from "@booth/protocol";
import { z } from "zod";
import { OperatorError } from "./operatorError";
import { parseVariables, requireTogether, type Variables } from "./variables";

const Environment = z.object({
  OPERATOR_NAME: z.string().optional(),
  OPERATOR_CONTACT: z.string().optional(),
  SMTP_URL: z
    .url({
      protocol: /^smtps?$/,
      error: "must be like smtps://user:pw@mail.example.org:465.",
    })
    .optional(),
  MAIL_FROM: z
    .string()
    .regex(/.@./, "must be like booth@example.org.")
    .optional(),
  OIDC_APP_REDIRECTS: z
    .string()
    .transform((text) => text.split(/[\s,]+/))
    .pipe(z.array(z.url("must list whole addresses, like myapp://signed-in.")))
    .default([]),
});

const PROVIDER_VARIABLE =
  /^OIDC_(\w+?)_(ISSUER|CLIENT_ID|CLIENT_SECRET|LABEL)$/;

export interface ProviderSettings {
  id: string;
  label: string;
  issuer: URL;
  clientId: string;
  clientSecret: string | undefined;
}

function readProvider(variables: Variables, name: string): ProviderSettings {
  const valueOf = (part: string) =>
    variables[`OIDC_${name}_${part}`]?.trim() || undefined;
  const issuer = URL.parse(valueOf("ISSUER") ?? "");
  const isLocal = issuer?.protocol === "http:" && isLoopback(issuer.hostname);
  if (!issuer || (issuer.protocol !== "https:" && !isLocal)) {
    throw new OperatorError(
      `OIDC_${name}_ISSUER must be an HTTPS address, like https://id.example.org.`,
    );
  }
  const clientId = valueOf("CLIENT_ID");
  if (!clientId) throw new OperatorError(`OIDC_${name}_CLIENT_ID must be set.`);

  const id = name.toLowerCase();
  return {
    id,
    label: valueOf("LABEL") ?? name.charAt(0) + id.slice(1),
    issuer,
    clientId,
    clientSecret: valueOf("CLIENT_SECRET"),
  };
}

/** The operator's name, mail and social sign-in. docs/settings.md explains them. */
export function readAccountSettings(
  variables: Variables,
  publicUrl: string | undefined,
) {
  const env = parseVariables(Environment, variables);
  const mail = requireTogether(env, ["SMTP_URL", "MAIL_FROM"]);
  const providerNames = Object.keys(variables)
    .filter((variable) => variables[variable]?.trim())
    .flatMap((variable) => PROVIDER_VARIABLE.exec(variable)?.[1] ?? []);
  const providers = [...new Set(providerNames)]
    .sort()
    .map((name) => readProvider(variables, name));

  // A request's Host header is the sender's to choose, so no link is ever built from it.
  if (!publicUrl && (mail || providers.length > 0)) {
    throw new OperatorError(
      "PUBLIC_URL must be set, because mail and social sign-in send people back to it.",
    );
  }
  return {
    operatorName: env.OPERATOR_NAME ?? null,
    operatorContact: env.OPERATOR_CONTACT ?? null,
    mail: mail && { url: mail.SMTP_URL, from: mail.MAIL_FROM },
    providers,
    appRedirects: env.OIDC_APP_REDIRECTS,
  };
}
