import { expect, test } from "vitest";
import { readSettings } from "./settings";

const PUBLIC_URL = "https://booth.example.org";
const ACME = {
  OIDC_ACME_ISSUER: "https://id.example.org",
  OIDC_ACME_CLIENT_ID: "booth",
};

test("each group of OIDC variables is a provider, and empty ones are none", () => {
  const { providers } = readSettings({
    PUBLIC_URL,
    ...ACME,
    OIDC_MY_SCHOOL_ISSUER: " https://school.example.org/realms/main\r",
    OIDC_MY_SCHOOL_CLIENT_ID: "photos",
    OIDC_MY_SCHOOL_CLIENT_SECRET: "secret",
    OIDC_MY_SCHOOL_LABEL: "your school",
    OIDC_UNUSED_ISSUER: "",
    OIDC_APP_REDIRECTS: "myapp://signed-in",
  });
  expect(providers).toMatchObject([
    { id: "acme", label: "Acme", clientSecret: undefined },
    {
      id: "my_school",
      label: "your school",
      clientId: "photos",
      clientSecret: "secret",
    },
  ]);
});

test.each([
  [ACME, "PUBLIC_URL must be set"],
  [
    { SMTP_URL: "smtp://mail.example.org", MAIL_FROM: "a@example.org" },
    "PUBLIC_URL must be set",
  ],
  [
    { PUBLIC_URL, SMTP_URL: "smtp://mail.example.org" },
    "MAIL_FROM must be set",
  ],
  [{ PUBLIC_URL, SMTP_URL: "mail.example.org:25" }, "SMTP_URL must be like"],
  [
    { PUBLIC_URL, OIDC_ACME_CLIENT_ID: "booth" },
    "OIDC_ACME_ISSUER must be an HTTPS",
  ],
  [
    { PUBLIC_URL, ...ACME, OIDC_ACME_ISSUER: "http://id.example.org" },
    "OIDC_ACME_ISSUER must be an HTTPS",
  ],
  [
    { PUBLIC_URL, ...ACME, OIDC_ACME_CLIENT_ID: "" },
    "OIDC_ACME_CLIENT_ID must be set",
  ],
])("%o is refused with the variable's name", (env, message) => {
  expect(() => readSettings(env)).toThrow(message);
});

test.each([
  [{}, true],
  [{ HOST: "localhost" }, true],
  [{ HOST: "::1" }, true],
  [{ HOST: "0.0.0.0" }, false],
  [{ HOST: "127.0.0.1.example.org" }, false],
  [{ PUBLIC_URL }, false],
])("whether %o is a local run: %s", (env, isLocalRun) => {
  expect(readSettings(env).isLocalRun).toBe(isLocalRun);
});
