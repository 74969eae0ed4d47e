import type { Entitlement, User } from "@wagday/core";
import { eq, sql } from "drizzle-orm";
import { oncePer, type Queries } from "../db/connection";
import { rowAsJson } from "../db/row-as-json";
import { dogs, owners, serverState, sessions, subscriptions, users } from "../db/schema";
import { entitlementOf, type Standing } from "./billing/entitlement";
import { Problem } from "./problem";
import { fingerprint } from "./secrets";

/** Who is asking, with all that a sync with nothing new needs: one query answers it. */
export interface Caller {
  tokenHash: string;
  user: User;
  entitlement: Entitlement;
  subscriptions: Standing[];
  dogs: { id: string; counter: number }[];
  epoch: string;
}

const callerQuery = oncePer((db: Queries) =>
  db
    .select({
      user: rowAsJson(users),
      dogs: sql<Caller["dogs"]>`(
        select coalesce(json_agg(${dogs} order by ${owners.joinedAt}), '[]')
        from ${owners} join ${dogs} on ${dogs.id} = ${owners.dogId}
        where ${owners.userId} = ${users.id})`,
      subscriptions: sql<Standing[]>`(
        select coalesce(json_agg(json_build_object(
          'plan', ${subscriptions.plan}, 'state', ${subscriptions.state},
          'expiresAt', ${subscriptions.expiresAt}, 'checkAt', ${subscriptions.checkAt},
          'askingUntil', ${subscriptions.askingUntil})), '[]')
        from ${subscriptions} where ${subscriptions.userId} = ${users.id})`,
      epoch: sql<string>`(select ${serverState.epoch} from ${serverState})`,
    })
    .from(sessions)
    .leftJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("caller"),
);

export async function loadCaller(db: Queries, tokenHash: string): Promise<Caller> {
  const [found] = await callerQuery(db).execute({ tokenHash });
  if (!found) throw new Problem(401, "Sign in to continue.");
  if (!found.user.id)
    throw new Problem(410, "This account has been deleted.", { code: "account-deleted" });
  const { trialEndsAt: _, ...user } = found.user;
  const { subscriptions, dogs, epoch } = found;
  return {
    tokenHash,
    user,
    subscriptions,
    dogs,
    epoch,
    entitlement: entitlementOf(found.user, subscriptions),
  };
}

export const authenticate = (db: Queries, authorization = ""): Promise<Caller> =>
  loadCaller(db, fingerprint(/^Bearer (\S+)$/i.exec(authorization)?.[1] ?? ""));

export const ownsDog = (caller: Caller, dogId: string | null): boolean =>
  caller.dogs.some(({ id }) => id === dogId);

export async function endSession(db: Queries, caller: Caller): Promise<void> {
  await db.delete(sessions).where(eq(sessions.tokenHash, caller.tokenHash));
}
