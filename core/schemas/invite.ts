import { z } from "zod";
import { instant, uuid } from "./fields";

export const openInvite = z.object({ id: uuid, dogIds: z.array(uuid), expiresAt: instant });

/** The code is given only once: the server keeps its hash. */
export const newInvite = openInvite.extend({ code: z.string(), link: z.string() });

export const invitation = z.object({
  inviterName: z.string().nullable(),
  dogs: z.array(z.object({ id: uuid, name: z.string() })),
});
