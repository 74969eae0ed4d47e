import { readdirSync } from "node:fs";
import sharp from "sharp";
import { beforeEach, expect, test } from "vitest";
import { change, client, editDog, later, runningStack, signedIn } from "../../test/support/api";
import { photo } from "../../test/support/photos";
import { sweep } from "../services/housekeeping";

const stack = runningStack();
const isOnDisk = (url) => readdirSync(stack.mediaDir).includes(`${url.split("/").at(-1)}.jpg`);
const padded = async (bytes) => Buffer.concat([await photo().toBuffer()], bytes);
let owner, dogId;

beforeEach(async () => {
  owner = await signedIn(stack);
  dogId = await owner.addDog();
});

test("a portrait photo with a rotation tag and a position is stored upright, small and bare", async () => {
  const tagged = photo({ width: 2000, height: 1000 })
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } });
  const { url } = (await owner.upload(await tagged.toBuffer())).body;
  const stored = await sharp((await owner.call("GET", url)).bytes).metadata();
  expect(stored).toMatchObject({ format: "jpeg", width: 640, height: 1280 });
  expect([stored.exif, stored.orientation]).toEqual([undefined, undefined]);
  expect(
    await sharp((await owner.call("GET", `${url}?size=thumbnail`)).bytes).metadata(),
  ).toMatchObject({ width: 240 });
});

test.each([
  ["2 MB", () => padded(2 * 1024 * 1024), 200, "/media/"],
  ["a byte over 2 MB", () => padded(2 * 1024 * 1024 + 1), 413, "too large"],
  ["text", () => "woof", 415, "not an image"],
  ["nothing", () => "", 415, "not an image"],
  [
    "an SVG",
    () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    415,
    "not an image",
  ],
  ["half a JPEG", async () => (await photo().toBuffer()).subarray(0, 5000), 422, "cut short"],
  ["HEIC", () => "\0\0\0\x18ftypheic\0\0\0\0mif1heic", 415, "HEIC"],
  [
    "64 megapixels",
    () =>
      sharp({ create: { width: 8000, height: 8000, channels: 3, background: "red" } })
        .jpeg()
        .toBuffer(),
    413,
    "too many pixels",
  ],
])("uploading %s", async (_, make, status, words) => {
  const reply = await owner.upload(await make());
  expect([reply.status, reply.body.detail ?? reply.body.url]).toEqual([
    status,
    expect.stringContaining(words),
  ]);
});

test("a photo is private, and its uploader's first reference ties it to one dog", async () => {
  const url = await owner.uploadPhoto();
  const stranger = await signedIn(stack);
  expect(await stranger.refusals(editDog(await stranger.addDog(), { photoUri: url }))).toHaveLength(
    1,
  );
  expect(await owner.refusals(editDog(dogId, { photoUri: url }))).toEqual([]);
  expect(await owner.refusals(editDog(await owner.addDog(), { photoUri: url }))).toHaveLength(1);
  const reads = await Promise.all(
    [owner, stranger, client(stack.url)].map(({ call }) => call("GET", url)),
  );
  expect(reads.map(({ status }) => status)).toEqual([200, 404, 401]);
});

test("replacing a dog's photo, and deleting the dog, remove the files", async () => {
  const urls = [await owner.uploadPhoto(), await owner.uploadPhoto()];
  await owner.sync(urls.map((photoUri) => editDog(dogId, { photoUri })));
  expect(urls.map(isOnDisk)).toEqual([false, true]);
  await owner.sync([change("delete", "dog", dogId, dogId)]);
  expect(urls.map(isOnDisk)).toEqual([false, false]);
});

test("an upload that nothing refers to is cleared after two days", async () => {
  const urls = [await owner.uploadPhoto(), await owner.uploadPhoto()];
  await owner.sync([editDog(dogId, { photoUri: urls[0] })]);
  await sweep(stack.ports);
  expect(urls.map(isOnDisk)).toEqual([true, true]);
  later(49 * 3_600_000);
  await sweep(stack.ports);
  expect(urls.map(isOnDisk)).toEqual([true, false]);
});
