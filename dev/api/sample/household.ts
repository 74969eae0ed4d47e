import { and, eq, inArray } from "drizzle-orm";
import { transaction, type Database } from "../../../api/db/connection";
import { completions } from "../../../api/db/schema";
import { takeTurn } from "../../../api/db/write-records";
import { addOwner, ownersOf, saveSettings } from "../../../api/services/owners";
import { startSession } from "../../../api/services/sign-in";

/** sam@example.com, for alex@example.com. */
export const partnerOf = (email: string): string => email.replace(/^(alex)?/, "sam");

/** Makes Sam, who shares the dog and has been doing its mornings. */
export async function addPartner(
  db: Database,
  keeper: { id: string; email: string },
  dogId: string,
): Promise<void> {
  const { user } = await startSession(db, partnerOf(keeper.email));
  await transaction(db, async (tx) => {
    await saveSettings(tx, user.id, { name: "Sam", tourSeen: true });
    await addOwner(tx, dogId, user.id, (await takeTurn(tx, dogId, keeper.id))!.version);
    const mornings = and(
      eq(completions.dogId, dogId),
      inArray(completions.taskId, ["breakfast", "morning_walk"]),
    );
    await tx
      .update(completions)
      .set({ by: (await ownersOf(tx, dogId))[1]!.id })
      .where(mornings);
  });
}
