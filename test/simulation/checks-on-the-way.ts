import { expect } from "vitest";
import { keyOf } from "./model";
import { outboxOf, phoneRecords } from "./read-state";

const UNSENT_SHOWN = "unsent changes stay laid over what arrives";

export function expectUnsentShown(phone) {
  const held = phoneRecords(phone);
  const wanted = structuredClone(held);
  const newDogs = new Set();
  for (const change of outboxOf(phone)) {
    const { op, kind, dogId, fields } = change;
    const key = keyOf(change);
    if (kind === "dog" && op === "create") newDogs.add(dogId);
    if (op === "create" && newDogs.has(dogId)) wanted[dogId] = { [key]: fields, ...wanted[dogId] };
    if (kind === "dog" && op === "delete") {
      newDogs.delete(dogId);
      delete wanted[dogId];
    }
    if (op === "edit" && wanted[dogId]?.[key]) Object.assign(wanted[dogId][key], fields);
    if (op === "delete" && wanted[dogId]?.[key]) wanted[dogId][key] = null;
  }
  expect(held, UNSENT_SHOWN).toEqual(wanted);

  const settings = outboxOf(phone).flatMap(({ kind, fields }) => (kind === "user" ? fields : []));
  expect(phone.shown.user, UNSENT_SHOWN).toMatchObject(Object.assign({}, ...settings));
}

export function expectReplyWholeOrAbsent(phone) {
  const { request, reply } = phone.lastHeard;
  const cursors = phone.rows("SELECT * FROM cursors");
  const wasStored = reply.dogs
    .filter(({ records }) => records.length > 0)
    .some((page) =>
      cursors.some((held) => held.dog_id === page.id && held.version === page.version),
    );
  const wasTrimmed = !outboxOf(phone).some(({ id }) => id === request.changes[0]?.id);
  expect(wasStored && !wasTrimmed, "a kill never leaves half of a reply").toBe(false);
}

export async function expectOnlyFairGenerating(phone, generate) {
  const waiting = outboxOf(phone).length;
  await generate();
  const made = outboxOf(phone).slice(waiting);
  expect(
    made.filter(({ dogId }) => phone.shown.arrivingDogIds.includes(dogId)),
    "nothing is generated for a dog that is still arriving",
  ).toEqual([]);
  expect(
    made.filter(({ op }) => op !== "create" && phone.isOffline),
    "only a synced phone rewrites a recap",
  ).toEqual([]);
}
