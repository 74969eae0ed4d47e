import { deleteAccount } from "../services/delete-account";
import type { Ports } from "../services/ports";
import { endSession } from "../services/sessions";
import { NO_BODY, type Api } from "./api";

export function accountRoutes(api: Api, ports: Ports): void {
  api.delete(
    "/auth/session",
    { schema: { summary: "Sign this phone out", response: { 204: NO_BODY } } },
    async (request, reply) => {
      await endSession(ports.db, request.caller);
      return reply.code(204).send();
    },
  );

  api.delete(
    "/account",
    {
      schema: {
        summary: "Delete your account, with its records and photos",
        response: { 204: NO_BODY },
      },
    },
    async (request, reply) => {
      await deleteAccount(ports, request.caller.user.email);
      return reply.code(204).send();
    },
  );
}
