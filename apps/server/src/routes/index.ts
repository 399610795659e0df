import { Refusal } from "@booth/protocol";
import swagger from "@fastify/swagger";
import type { FastifyError, FastifyInstance } from "fastify";
import {
  jsonSchemaTransform,
  serializerCompiler,
} from "fastify-type-provider-zod";
import type { ZodType } from "zod";
import type { RequestContext } from "../services/runtime/requestContext";
import { accountRoutes } from "./accountRoutes";
import { boothRoutes } from "./boothRoutes";
import { cookieRoutes } from "./cookieRoutes";
import { sendFailure } from "./failures";
import { addSecurityHeaders } from "./headers";
import { addRequestHooks } from "./hooks";
import { inviteRoutes } from "./inviteRoutes";
import { operationRoutes } from "./operations";
import { partyRoutes } from "./partyRoutes";
import { createRouter } from "./router";
import { socialRoutes } from "./socialRoutes";
import { walletRoutes } from "./walletRoutes";
import { safetyRoutes } from "./safetyRoutes";
import { stripRoutes } from "./stripRoutes";

export async function registerRoutes(
  app: FastifyInstance,
  context: RequestContext,
): Promise<void> {
  const { services, settings } = context;
  await addSecurityHeaders(app, settings);
  addRequestHooks(app, context);

  // Hands on zod's own error, so that routes and socket commands word it alike.
  app.setValidatorCompiler<ZodType>(({ schema }) => (input) => {
    const { data, error } = schema.safeParse(input);
    return error ? { error } : { value: data };
  });
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(
    (error: FastifyError, request, reply) =>
      void sendFailure(error, request, reply),
  );
  app.setNotFoundHandler(() => {
    throw new Refusal("not_found");
  });
  // A file is judged by its content, whatever type the sender claims.
  app.addContentTypeParser("*", { parseAs: "buffer" }, (_, body, done) => {
    done(null, body);
  });

  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Shared Photo Booth", version: "1" },
      components: {
        securitySchemes: {
          sessionToken: { type: "http", scheme: "bearer" },
          screenSecret: { type: "http", scheme: "bearer" },
        },
      },
    },
    transform: jsonSchemaTransform,
  });
  app.get("/openapi.json", { schema: { hide: true } }, () => app.swagger());
  operationRoutes(app, services, settings);

  const route = createRouter(app, context);
  accountRoutes(route, services);
  await cookieRoutes(app, route, context);
  socialRoutes(app, context);
  boothRoutes(route, services);
  inviteRoutes(app, route, settings);
  walletRoutes(route, services);
  stripRoutes(route, services);
  partyRoutes(route, services);
  safetyRoutes(route, services);
}
