import helmet from "@fastify/helmet";
import type { FastifyInstance } from "fastify";
import type { Settings } from "../config/settings";

const SELF = "'self'";
const NONE = "'none'";
/** Pictures and sound are fetched with the token, or made on the device, and shown from memory. */
const IN_MEMORY = [SELF, "blob:", "data:"];

export async function addSecurityHeaders(
  app: FastifyInstance,
  { demandsHttps }: Settings,
): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      // The defaults upgrade every request to HTTPS, which a home network does not have.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        // The voice encoder is WebAssembly, in a worker made from a blob.
        scriptSrc: [SELF, "'wasm-unsafe-eval'"],
        workerSrc: [SELF, "blob:"],
        // React Native for the web writes its styles into the page.
        styleSrc: [SELF, "'unsafe-inline'"],
        imgSrc: IN_MEMORY,
        mediaSrc: IN_MEMORY,
        connectSrc: IN_MEMORY,
        objectSrc: [NONE],
        // The strip's renderer copies the page into a frame, with a <base>.
        baseUri: [SELF],
        formAction: [SELF],
        frameAncestors: [NONE],
      },
    },
    // It would cut the social sign-in popup off from the page that waits for it.
    crossOriginOpenerPolicy: false,
    originAgentCluster: demandsHttps,
    strictTransportSecurity: demandsHttps && { includeSubDomains: false },
    xFrameOptions: { action: "deny" },
  });
}
