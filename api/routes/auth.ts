import { email, user } from "@wagday/core/schemas";
import { z } from "zod";
import type { Ports } from "../services/ports";
import { spend } from "../services/rate-limits";
import { mailSignInLink, signIn } from "../services/sign-in";
import { NO_BODY, type Api } from "./api";

const secret = z.string().max(200);

export function authRoutes(api: Api, ports: Ports): void {
  api.post(
    "/auth/link",
    {
      schema: {
        summary: "Mail a one-time sign-in link and code",
        body: z.object({ email }),
        response: { 202: NO_BODY },
      },
    },
    async (request, reply) => {
      await spend(ports.db, "mailsFromNetwork", request.ip);
      await mailSignInLink(ports, request.body.email);
      return reply.code(202).send();
    },
  );

  api.post(
    "/auth/verify",
    {
      schema: {
        summary: "Trade a link's token, or a code, for a session",
        body: z.union(
          [z.object({ token: secret }), z.object({ email, code: secret })],
          "Send a token, or an email with a code.",
        ),
        response: { 200: z.object({ sessionToken: z.string(), user }) },
      },
    },
    async (request) => {
      await spend(ports.db, "guessesFromNetwork", request.ip);
      return signIn(ports.db, request.body);
    },
  );
}
