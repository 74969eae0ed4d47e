import { monthOf, planReminders, summariseMonth } from "@wagday/core";
import sharp from "sharp";
import { expect } from "vitest";
import { users } from "../../api/db/schema";
import { client } from "../support/api";
import { keyOf } from "./model";
import { asFiles, dogsOf, phoneRecords, readPlaces, serverRecords } from "./read-state";

const HAPPENINGS = ["completion", "careLog", "dose", "measurement"];

const mapValues = (entries, convert) =>
  Object.fromEntries([...entries].map(([key, value]) => [key, convert(value)]));
const repeats = (list) => list.filter((item, index) => list.indexOf(item) !== index);
const changesOf = (phone) => phone.saves.flatMap(({ changes }) => changes);
const reportedOn = (phone) => phone.rows("SELECT * FROM refusals").map((row) => row.change_id);

export const widthOf = async (bytes) => (await sharp(bytes).metadata()).width;

async function serverEqualsModel({ stack, model, formerPlaces }, { dogs, accounts }) {
  const emailOf = { ...formerPlaces, ...(await readPlaces(stack)) };
  const inModelTerms = (records) => {
    const held = { people: new Set(), records: {} };
    for (const [key, fields] of Object.entries(records)) {
      const [kind, id] = key.split("/");
      if (kind !== "owner")
        held.records[key] = fields?.by ? { ...fields, by: emailOf[fields.by] } : fields;
      else if (fields) held.people.add(emailOf[id]);
    }
    return held;
  };
  expect(mapValues(Object.entries(dogs), inModelTerms), "the server equals the model").toEqual(
    mapValues(model.dogs, ({ people, records }) => ({ people: new Set(people), records })),
  );
  for (const account of accounts) {
    expect(account, "settings equal the model's").toMatchObject(
      model.settings.get(account.email) ?? {},
    );
  }
}

function phonesEqualServer({ phones }, { dogs, accounts }) {
  for (const phone of phones) {
    const account = accounts.find(({ email }) => email === phone.email);
    expect(phoneRecords(phone), "every phone equals the server").toEqual(dogsOf(dogs, account.id));
    expect(account, "every phone has the server's settings").toMatchObject(phone.shown.user);
  }
}

function noChangeIsLost({ phones, model }) {
  for (const phone of phones) {
    const saved = changesOf(phone);
    const reported = reportedOn(phone);
    const wasRefused = (id) => model.everRefused.has(id) && reported.includes(id);
    expect(
      saved.filter(({ id }) => !model.applied.has(id) && !wasRefused(id)),
      "each saved change is applied, or reported as refused",
    ).toEqual([]);
    const ids = new Set(saved.map(({ id }) => id));
    const wentStraightIn = ({ id }) => ids.has(id) && !model.everRefused.has(id);
    expect(
      [...model.applied.values()].filter(wentStraightIn),
      "a phone's changes are applied as they were saved, and in that order",
    ).toEqual(saved.filter(wentStraightIn));
  }
}

function noChangeCoversAnother({ phones }) {
  const happenings = phones
    .flatMap(changesOf)
    .filter(({ op, kind }) => op === "create" && HAPPENINGS.includes(kind))
    .map((change) => change.dogId + keyOf(change));
  expect(repeats(happenings), "each thing that happened is a record of its own").toEqual([]);

  for (const { changes, shownBefore } of phones.flatMap(({ saves }) => saves)) {
    for (const { op, kind, dogId, recordId, fields } of changes) {
      if (op !== "edit" || kind === "user" || "photoUri" in fields) continue;
      const file = shownBefore.files.find(({ dog }) => dog.id === dogId);
      const before = [file[kind]].flat().find(({ id }) => id === recordId);
      const untouched = Object.keys(fields).filter((name) => fields[name] === before?.[name]);
      expect(untouched, "an edit carries only what the owner changed").toEqual([]);
    }
  }
}

function nothingIsDoubled(_, { dogs }) {
  for (const { routineTask, recap } of asFiles(dogs)) {
    const generated = [...routineTask, ...recap].flatMap((it) => it.templateKey ?? it.month ?? []);
    expect(repeats(generated), "nothing is doubled").toEqual([]);
  }
}

function recapsAreUpToDate({ phones }, { dogs }) {
  for (const { now, shown } of phones) {
    for (const file of asFiles(dogsOf(dogs, shown.user.id))) {
      for (const recap of file.recap.filter(({ month }) => month < monthOf(now.day))) {
        const { focus, ...figures } = summariseMonth(file, recap.month, now.day);
        expect(recap, "each recap agrees with its month's records").toMatchObject(figures);
      }
    }
  }
}

function noPhotoIsLost({ phones, model }) {
  const fileIn = (change) => model.photos.get(change?.fields.photoUri)?.file;
  const accepted = [...model.applied.values()].map(fileIn);
  for (const phone of phones) {
    const reported = reportedOn(phone).map((id) => fileIn(model.everRefused.get(id)) ?? id);
    const lost = phone.saves.filter(({ photo }, index) => {
      if (!photo?.file || accepted.includes(photo.file) || model.isDeleted(photo)) return false;
      const bearsOnIt = ({ recordId }) => [photo.recordId, photo.dogId].includes(recordId);
      const withdraws = (later) =>
        later.photo?.recordId === photo.recordId ||
        later.changes.some((change) => change.op === "delete" && bearsOnIt(change));
      const lostItsRecord = (change) =>
        change.op === "create" && bearsOnIt(change) && reported.includes(change.id);
      const couldNotBeKept = photo.isDamaged || model.everLeft.has(`${photo.dogId}/${phone.email}`);
      return !(
        (couldNotBeKept && reported.includes(photo.file)) ||
        phone.saves.slice(index + 1).some(withdraws) ||
        changesOf(phone).some(lostItsRecord)
      );
    });
    expect(
      lost.map(({ photo }) => photo),
      "each photo is accepted, replaced, deleted or reported",
    ).toEqual([]);
  }
}

async function photosOpen({ phones, model, stack }) {
  for (const phone of phones) {
    const records = Object.values(phoneRecords(phone)).flatMap(Object.values);
    for (const url of records.flatMap((fields) => fields?.photoUri ?? [])) {
      const { status, bytes } = await client(stack.url, phone.connection.token).call("GET", url);
      expect(status, "each record's photo opens").toBe(200);
      expect(await widthOf(bytes)).toBe(await widthOf(model.photos.get(url).bytes));
    }
    await phone.removeSpentFiles();
    const inUse = records.map((fields) => model.photos.get(fields?.photoUri)?.file);
    expect(
      phone.saves.filter(
        ({ photo }) => phone.files.has(photo?.file) && !inUse.includes(photo.file),
      ),
      "no phone keeps the file of a photo that is gone",
    ).toHaveLength(0);
  }
}

async function remindersEqualPlan({ phones }, { dogs }) {
  const byId = (reminders) => Object.fromEntries(reminders.map((each) => [each.id, each]));
  const whole = asFiles(dogs);
  for (const { shown, notifier, now } of phones) {
    // The phone decides only the order of its dogs.
    const files = shown.files.map((file) => whole.find(({ dog }) => dog.id === file.dog.id));
    expect(byId(await notifier.list()), "each phone's reminders equal its plan").toEqual(
      byId(planReminders(files, shown.user, now)),
    );
  }
}

// The model keeps every delete, so the first two also show that nothing deleted is back.
const CHECKS = [
  serverEqualsModel,
  phonesEqualServer,
  noChangeIsLost,
  noChangeCoversAnother,
  nothingIsDoubled,
  recapsAreUpToDate,
  noPhotoIsLost,
  photosOpen,
  remindersEqualPlan,
];

export async function expectNothingLost(world) {
  const { stack } = world;
  const server = {
    dogs: await serverRecords(stack),
    accounts: await stack.ports.db.select().from(users),
  };
  for (const check of CHECKS) await check(world, server);
}
