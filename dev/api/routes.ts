import { z } from "zod";
import { emailProofs } from "../../api/db/schema";
import { sendPage, type Api } from "../../api/routes/api";
import type { Ports } from "../../api/services/ports";
import { fingerprint, newToken } from "../../api/services/secrets";
import { instantNow, MINUTE_MS } from "../../api/services/time";
import { inboxPage, type Inbox } from "./inbox";
import { partnerOf } from "./sample/household";
import { ensureSampleOwner, SAMPLE_EMAIL, USUAL_SAMPLE } from "./sample/owner";

/** A sign-in token without the mail, or its hourly limit. */
export async function testLogin({ db }: Ports, email: string): Promise<{ token: string }> {
  const token = newToken();
  const expiresAt = instantNow(MINUTE_MS);
  await db
    .insert(emailProofs)
    .values({ tokenHash: fingerprint(token), codeHash: "", email, purpose: "sign-in", expiresAt });
  return { token };
}

export function devRoutes(api: Api, ports: Ports, inbox: Inbox): void {
  const schema = { hide: true };
  const forEmail = { ...schema, body: z.object({ email: z.string().default(SAMPLE_EMAIL) }) };
  const querystring = z.object({ dogs: z.coerce.number().max(50).default(USUAL_SAMPLE.dogs) });

  api.get("/dev/inbox", { schema }, (_, reply) => sendPage(reply, inboxPage(inbox.mails)));
  api.get("/dev/inbox.json", { schema }, () => inbox.mails);
  api.post("/dev/login", { schema: forEmail }, ({ body }) => testLogin(ports, body.email));
  api.post(
    "/dev/sample-owner",
    { schema: { ...forEmail, querystring } },
    async ({ body, query }) => {
      await ensureSampleOwner(ports, body.email, { ...USUAL_SAMPLE, ...query });
      return testLogin(ports, body.email);
    },
  );
  api.post("/dev/sample-partner", { schema: forEmail }, async ({ body }) => {
    await ensureSampleOwner(ports, body.email);
    return testLogin(ports, partnerOf(body.email));
  });
}
