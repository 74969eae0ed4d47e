import { readdir, readFile, rm, stat, truncate, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { beforeAll, expect, onTestFinished, test } from "vitest";
import { throwawayDatabase } from "../../dev/api/postgres";
import { startDevApi } from "../../dev/api/server";
import { operatorOf, scratchFolder } from "../../test/simulation/operator";
import { client, runningStack, signedIn } from "../../test/support/api";
import { writeManifest } from "./manifest";
import { listPhotos, photosIn } from "./photos";

const stack = runningStack();
const operator = operatorOf(stack);
const query = (text) => stack.ports.db.$client.query(text);
let owner, photoUri;

beforeAll(async () => {
  owner = await signedIn(stack);
  photoUri = await owner.uploadPhoto();
  await owner.addDog({ photoUri });
});

test("an empty database and folder become the same server, with a new epoch", async () => {
  const database = await throwawayDatabase();
  onTestFinished(database.drop);
  const places = { databaseUrl: database.url, mediaDir: join(scratchFolder(), "media") };
  await operatorOf(places).restore(await operator.backUp());
  const restored = await startDevApi(places);
  onTestFinished(restored.close);

  const there = client(restored.url, owner.token);
  const [before, after] = [await owner.sync(), await there.sync()];
  expect(after.epoch).not.toBe(before.epoch);
  expect(after).toEqual({ ...before, epoch: after.epoch });
  const { pathname } = new URL(photoUri);
  expect((await there.call("GET", pathname)).bytes).toEqual(
    (await owner.call("GET", pathname)).bytes,
  );
});

test("a newer table goes, and a newer photo's file is moved aside", async () => {
  const backup = await operator.backUp();
  await query("create table from_a_later_migration ()");
  const newer = await owner.uploadPhoto();
  await operator.restore(backup);
  await expect(query("table from_a_later_migration")).rejects.toThrow("does not exist");
  expect(await readdir(join(stack.mediaDir, "not-in-backup"))).toEqual([
    `${newer.split("/").at(-1)}.jpg`,
  ]);
});

async function cutDumpShort(backup) {
  const dump = join(backup, "database.dump");
  await truncate(dump, (await stat(dump)).size - 200);
}

const DAMAGE = {
  "has no manifest": (backup) => rm(join(backup, "manifest.json")),
  "lacks a photo": async (backup) =>
    rm(join(photosIn(backup), (await listPhotos(photosIn(backup)))[0])),
  "was cut short": cutDumpShort,
  async "was cut short before its checksum was taken"(backup) {
    await Promise.all([cutDumpShort(backup), rm(join(backup, "manifest.json"))]);
    await writeManifest(backup, "2027-01-01");
  },
  async "is of some other database"(backup) {
    const other = await throwawayDatabase();
    onTestFinished(other.drop);
    await rm(backup, { recursive: true });
    await operatorOf({ databaseUrl: other.url, mediaDir: scratchFolder() }).backUp(backup);
  },
};

test.each(Object.keys(DAMAGE))("a backup that %s changes nothing", async (damage) => {
  const backup = await operator.backUp();
  await DAMAGE[damage](backup);
  await owner.addDog({ photoUri: await owner.uploadPhoto() });
  const everything = () => Promise.all([owner.sync(), readdir(stack.mediaDir)]);
  const before = await everything();
  await expect(operator.restore(backup)).rejects.toThrow("The restore failed");
  expect(await everything()).toEqual(before);
});

test("each mistake is named", async () => {
  const backUp = (env) => operator.run("backup", [scratchFolder()], env);
  await expect(operator.restore()).rejects.toThrow("npm run restore -- <folder>");
  await expect(operator.backUp(stack.mediaDir)).rejects.toThrow("is not empty");
  await expect(backUp({ DATABASE_URL: "" })).rejects.toThrow("DATABASE_URL is missing");
  await expect(backUp({ MEDIA_DIR: join(scratchFolder(), "unmounted") })).rejects.toThrow(
    "unmounted",
  );
});

test.each([
  "postgres://wagday:s3cret%40@localhost/wagday",
  "postgres://wagday@localhost/wagday?password=s3cret%40",
])("the password in %s stays off the command line", async (DATABASE_URL) => {
  const PATH = scratchFolder();
  const spy = `#!/bin/sh\necho "$@" > "$PATH/args"; echo "$PGPASSWORD" > "$PATH/password"`;
  await writeFile(join(PATH, "pg_dump"), spy, { mode: 0o700 });
  await operator.run("backup", [scratchFolder()], { DATABASE_URL, PATH });
  expect(await readFile(join(PATH, "args"), "utf8")).toContain(
    "--dbname=postgres://wagday@localhost/wagday ",
  );
  expect(await readFile(join(PATH, "password"), "utf8")).toBe("s3cret@\n");
});
