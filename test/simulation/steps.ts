import { DAY_MS, edit, remove } from "@wagday/core";
import { revokeSession } from "@/lib/api/auth";
import { deleteOwner, postInvite, presentInvite } from "@/lib/api/household";
import { sweep } from "../../api/services/housekeeping";
import { photo } from "../support/photos";
import { expectOnlyFairGenerating, expectUnsentShown } from "./checks-on-the-way";
import { addDog, addNote, addScan, DEEDS, pick } from "./deeds";
import { lineWith } from "./network";
import { readPlaces } from "./read-state";

const save = (scene, build) => scene.phone.save([build(scene)].flat());
const recordOf = ({ dogId, kind, recordId }) => ({ dogId, kind, recordId });
// The server encodes a photo anew, so its width is what tells it from the others.
const picture = (n) => photo({ width: 8 + (n % 200), height: 8 }).toBuffer();

/** A phone acts on what it last heard, so the server may well turn a request about people down. */
const succeeds = (call) =>
  call.then(
    () => true,
    (error) => ([403, 404, 409].includes(error.status) ? false : Promise.reject(error)),
  );

function pictured({ file: { dog, note }, n }) {
  const { id } = pick([dog, ...note], n);
  return { dogId: dog.id, kind: id === dog.id ? "dog" : "note", recordId: id };
}

/** Steps that are left out when the phone shows no dog. */
export const DOG_STEPS = {
  deed: (scene) => save(scene, DEEDS[scene.deed]),
  deleteDog: ({ phone, file }) => phone.save([remove("dog", file.dog)]),
  tickOften: (scene) =>
    save(scene, () =>
      Array.from({ length: scene.n }, (_, n) => DEEDS.tick({ ...scene, n })).flat(),
    ),

  async setPhoto(scene) {
    const { phone, n } = scene;
    const isDamaged = n % 10 === 9;
    const bytes = isDamaged ? Buffer.from("not a photo") : await picture(n);
    await phone.save([], { ...pictured(scene), file: phone.keep(bytes), isDamaged });
  },
  removePhoto(scene) {
    const record = pictured(scene);
    return scene.phone.save([{ ...record, op: "edit", fields: { photoUri: null } }], record);
  },
  async reusePhoto({ world, phone, file: { dog }, n }) {
    const taken = [...world.model.photos].filter(([, { claimant }]) => claimant !== phone.email);
    if (taken.length > 0) await phone.save(edit("dog", dog, { photoUri: pick(taken, n)[0] }));
  },
  async addNoteWithPhoto(scene) {
    const { phone, n } = scene;
    const note = addNote(scene);
    await phone.save([note], { ...recordOf(note), file: phone.keep(await picture(n)) });
  },
  async scan(scene) {
    const { world, phone, n } = scene;
    const file = phone.keep(await picture(n));
    const url = await lineWith(world).upload(phone, file);
    phone.lastScan = addScan(scene);
    await phone.save([phone.lastScan], { ...recordOf(phone.lastScan), file, url });
  },
  // A kill can leave a saved scan's draft listed, and saving that again sends the same record.
  async deleteScanAndSaveAgain({ phone }) {
    const scan = phone.lastScan;
    if (scan) await phone.save([{ ...scan, op: "delete", fields: {} }, scan]);
  },

  async share({ world, phone, file: { dog } }) {
    const guest = world.phones.find(({ email, connection }) => connection && email !== phone.email);
    if (!guest) return;
    const joining = postInvite(phone.connection, [dog.id]).then(({ code }) =>
      presentInvite(guest.connection, "accept", code),
    );
    if (await succeeds(joining)) world.model.join(dog.id, guest.email);
  },
  async unshare({ world, phone, file, n }) {
    const place = pick(file.owner, n);
    Object.assign(world.formerPlaces, await readPlaces(world.stack));
    if (place && (await succeeds(deleteOwner(phone.connection, place))))
      world.model.leave(file.dog.id, world.formerPlaces[place.id]);
  },
};

export const OTHER_STEPS = {
  addDog: (scene) => save(scene, addDog),
  generate: ({ phone }) => expectOnlyFairGenerating(phone, () => phone.generateRecords()),

  sync: ({ world, phone, fate }) =>
    phone.lanes.records.run(world, fate, async (line) => {
      await phone.exchange(line);
      expectUnsentShown(phone);
    }),
  upload: ({ world, phone, fate }) =>
    phone.lanes.photos.run(world, fate, (line) => phone.sendPhoto(line)),
  async catchUp({ world, phone }) {
    for (const lane of Object.values(phone.lanes)) await lane.take()?.();
    if (phone.connection) await phone.catchUp(lineWith(world));
  },
  deliverStraggler: ({ world: { stragglers }, n }) =>
    stragglers.splice(n % stragglers.length, 1)[0]?.(),

  revokeToken: ({ phone }) => revokeSession(phone.connection),
  async setClock({ phone, world, n }) {
    phone.clock = {
      ms: world.trueMs + pick([0, 0.4, -1, 3, -35, 35, 366], n) * DAY_MS,
      zone: pick(["UTC", "Pacific/Auckland", "America/Los_Angeles"], n),
    };
    await phone.reload();
  },
  async passTime({ world, n }) {
    const ms = pick([0.3, 1, 2, 9], n) * DAY_MS;
    world.trueMs += ms;
    for (const { clock } of world.phones) clock.ms += ms;
    await Promise.allSettled(world.phones.map((phone) => phone.reload()));
  },
  async expireUploads({ world: { stack, model } }) {
    await stack.ports.db.$client.query("update photos set uploaded_at = '2000-01-01'");
    await sweep(stack.ports);
    model.expireUploads();
  },
};
