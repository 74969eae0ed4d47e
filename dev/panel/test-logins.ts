import { send } from "@/lib/api/http";
import { services } from "@/lib/services";
import { signIn } from "@/stores/session";

export const signInAs = async (who: "sample-owner" | "sample-partner"): Promise<void> =>
  signIn(await send(services, { method: "POST", url: `/dev/${who}`, data: {} }));
