import helmet from "@fastify/helmet";
import swagger from "@fastify/swagger";
import Fastify, { type FastifyServerOptions } from "fastify";
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from "fastify-type-provider-zod";
import { accountRoutes } from "./routes/account";
import type { Api } from "./routes/api";
import { authRoutes } from "./routes/auth";
import { billingRoutes } from "./routes/billing";
import { deleteAccountRoutes } from "./routes/delete-account";
import { householdRoutes } from "./routes/household";
import { legalRoutes } from "./routes/legal";
import { linkRoutes } from "./routes/links";
import { mediaRoutes } from "./routes/media";
import { refuseUnreadable, sendProblem } from "./routes/problems";
import { scanRoutes } from "./routes/scans";
import { statusRoutes } from "./routes/status";
import { syncRoutes } from "./routes/sync";
import type { Ports } from "./services/ports";
import { Problem } from "./services/problem";
import { authenticate } from "./services/sessions";

const OPEN_ROUTES = [authRoutes, deleteAccountRoutes, legalRoutes, linkRoutes, statusRoutes];
const SIGNED_IN_ROUTES = [
  accountRoutes,
  billingRoutes,
  householdRoutes,
  mediaRoutes,
  scanRoutes,
  syncRoutes,
];

export type HttpOptions = Pick<FastifyServerOptions, "logger" | "trustProxy">;

export async function buildApp(ports: Ports, options: HttpOptions = {}): Promise<Api> {
  const api: Api = Fastify({
    ...options,
    bodyLimit: 64 * 1024,
    requestTimeout: 120_000,
    frameworkErrors: sendProblem,
    clientErrorHandler: refuseUnreadable,
    // Refusing the whole body would let one change hold up every other in its sync.
    onProtoPoisoning: "remove",
    onConstructorPoisoning: "remove",
    // A request that got in as the server began to stop is answered like any other.
    return503OnClosing: false,
  });
  api.removeContentTypeParser("text/plain");
  api.setValidatorCompiler(validatorCompiler);
  api.setSerializerCompiler(serializerCompiler);
  api.setErrorHandler(sendProblem);
  api.setNotFoundHandler((request, reply) =>
    sendProblem(new Problem(404, "There is nothing at this address."), request, reply),
  );

  await api.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: "Wagday", version: "1.0.0" },
      components: { securitySchemes: { session: { type: "http", scheme: "bearer" } } },
    },
  });

  api.register(async (open: Api) => {
    // Only these can be opened in a browser: the rest need a bearer token.
    await open.register(helmet, {
      contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
    });
    OPEN_ROUTES.forEach((routes) => routes(open, ports));
  });
  api.register(async (signedIn: Api) => {
    signedIn.decorateRequest("caller");
    signedIn.addHook("onRequest", async (request) => {
      request.caller = await authenticate(ports.db, request.headers.authorization);
    });
    signedIn.addHook("onRoute", (route) => {
      route.schema = { ...route.schema, security: [{ session: [] }] };
    });
    SIGNED_IN_ROUTES.forEach((routes) => routes(signedIn, ports));
  });
  return api;
}
