import formbody from "@fastify/formbody";
import { email } from "@wagday/core/schemas";
import type { FastifyError, FastifyReply, FastifyRequest } from "fastify";
import { z } from "zod";
import { addressPage, codePage, deletedPage } from "../pages/delete-account";
import { deleteAccountByProof, mailDeletionCode } from "../services/delete-account";
import type { Ports } from "../services/ports";
import { spend } from "../services/rate-limits";
import { sendPage, type Api } from "./api";
import { prepareFailure } from "./problems";

const CODE_MESSAGE = "Enter the code from the email.";
const EXPIRED_MESSAGE = "That code has expired or been used. Ask for a new one.";

const consumes = ["application/x-www-form-urlencoded"];
const code = z.string(CODE_MESSAGE).trim().min(1, CODE_MESSAGE).max(200, CODE_MESSAGE);
const typedAddress = z.object({ email: z.string().max(254) });

/** A person is reading, so a failure is their form again, with what went wrong. */
const showAgain =
  (form: (address: string, fault: string) => string) =>
  (error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply => {
    const { message, options } = prepareFailure(error, request, reply);
    const fault =
      options.code === "expired" ? EXPIRED_MESSAGE : (error.validation?.[0]?.message ?? message);
    const address = typedAddress.safeParse(request.body).data?.email;
    return sendPage(reply, address ? form(address, fault) : addressPage("", fault));
  };

/** Deleting an account without the app, which Google Play requires. */
export function deleteAccountRoutes(api: Api, ports: Ports): void {
  // A scope of their own, so that no other route takes forms.
  api.register(async (forms: Api) => {
    await forms.register(formbody);

    forms.get(
      "/delete-account",
      { schema: { summary: "The page for deleting an account" } },
      (_, reply) => sendPage(reply, addressPage()),
    );

    forms.post(
      "/delete-account",
      {
        schema: {
          summary: "Mail a code that deletes an account",
          consumes,
          body: z.object({ email }),
        },
        errorHandler: showAgain(addressPage),
      },
      async (request, reply) => {
        await spend(ports.db, "mailsFromNetwork", request.ip);
        await mailDeletionCode(ports, request.body.email);
        return sendPage(reply, codePage(request.body.email));
      },
    );

    forms.post(
      "/delete-account/confirm",
      {
        schema: {
          summary: "Delete an account with its mailed code",
          consumes,
          body: z.object({ email, code }),
        },
        errorHandler: showAgain(codePage),
      },
      async (request, reply) => {
        await spend(ports.db, "guessesFromNetwork", request.ip);
        await deleteAccountByProof(ports, request.body);
        return sendPage(reply, deletedPage(request.body.email));
      },
    );
  });
}
