import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from "node:http";
import type { AddressInfo } from "node:net";
import { SOCIAL_CALLBACK_PATH } from "@booth/protocol";
import Provider from "oidc-provider";

const CLIENT = { client_id: "booth", client_secret: "a secret for tests" };
const { privateKey } = generateKeyPairSync("rsa", { modulusLength: 2048 });
const LIFE_SECONDS = 600;

interface Claims {
  email?: string;
  email_verified?: boolean;
}

/** A real OpenID Connect provider on loopback. Its page has a link for each person, and Cancel. */
export async function openProvider(people: Record<string, Claims>) {
  const http = createServer().listen(0, "127.0.0.1");
  await once(http, "listening");
  const url = `http://127.0.0.1:${(http.address() as AddressInfo).port}`;

  async function interact(
    provider: Provider,
    request: IncomingMessage,
    response: ServerResponse,
  ) {
    const accountId = new URL(url + request.url).searchParams.get("as");
    if (accountId === null) {
      const links = [...Object.keys(people), "Cancel"].map(
        (name) => `<p><a href="?as=${name}">${name}</a>`,
      );
      response.setHeader("content-type", "text/html").end(links.join(""));
    } else if (accountId === "Cancel") {
      await provider.interactionFinished(request, response, {
        error: "access_denied",
      });
    } else {
      const grant = new provider.Grant({
        accountId,
        clientId: CLIENT.client_id,
      });
      grant.addOIDCScope("openid email");
      await provider.interactionFinished(request, response, {
        login: { accountId },
        consent: { grantId: await grant.save() },
      });
    }
  }

  return {
    url,
    env: {
      OIDC_ACME_ISSUER: url,
      OIDC_ACME_CLIENT_ID: CLIENT.client_id,
      OIDC_ACME_CLIENT_SECRET: CLIENT.client_secret,
    },

    /** Registers the server as a client, once its address is known. */
    serve(serverUrl: string) {
      const provider = new Provider(url, {
        clients: [
          {
            ...CLIENT,
            redirect_uris: [serverUrl + SOCIAL_CALLBACK_PATH],
            token_endpoint_auth_method: "client_secret_post",
          },
        ],
        claims: { email: ["email", "email_verified"] },
        findAccount: (_, sub) => ({
          accountId: sub,
          claims: () => ({ sub, ...people[sub] }),
        }),
        features: { devInteractions: { enabled: false } },
        pkce: { required: () => true },
        cookies: { keys: ["a key for tests"] },
        jwks: { keys: [privateKey.export({ format: "jwk" })] },
        ttl: Object.fromEntries(
          ["AccessToken", "Grant", "IdToken", "Interaction", "Session"].map(
            (name) => [name, LIFE_SECONDS],
          ),
        ),
      });
      const handle = provider.callback();
      http.removeAllListeners("request").on("request", (request, response) => {
        void (request.url?.startsWith("/interaction/")
          ? interact(provider, request, response)
          : handle(request, response));
      });
    },

    close() {
      http.close().closeAllConnections();
    },
  };
}
