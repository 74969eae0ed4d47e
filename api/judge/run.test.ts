import { execFile } from "node:child_process";
import { mkdir, mkdtemp, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { promisify } from "node:util";
import { afterEach, beforeEach, expect, test } from "vitest";
import { says, startModelServer } from "../../dev/api/model-server";
import { photo } from "../../test/support/photos";

let folder, model;

const judge = (VISION_URL = model.url) =>
  promisify(execFile)("npm", ["run", "-s", "judge-model", "--", folder], {
    env: { ...process.env, VISION_URL },
  });

async function add(path, bytes) {
  await mkdir(dirname(join(folder, path)), { recursive: true });
  await writeFile(join(folder, path), bytes ?? (await photo().toBuffer()));
}

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), "wagday-"));
  model = await startModelServer(says({ areaVisible: true, findings: ["redness"] }));
});
afterEach(() => Promise.all([model.close(), rm(folder, { recursive: true })]));

test("it prints agreement, and names each urgent case that was missed", async () => {
  await add("Ears/Consider Vet/agreed.jpg");
  await add("eyes/vet-soon/agreed.JPG");
  await add("eyes/retake/dark.jpg", await photo({ mean: 2, sigma: 1 }).toBuffer());
  await add("ears/vet_soon/missed.jpg");
  await add("ears/vet_soon/broken.jpg", "woof");
  await add("ears/vet_soon/.DS_Store", "");
  await add("ears/urgent/stray.jpg");

  const { stdout, stderr } = await judge();
  expect(stdout).toContain("Agreement: 3 of 5 (60%)\n  ears: 1 of 3 (33%)");
  expect(stdout).toMatch(
    /Missed urgent cases: 2 of 3 \(67%\)\n.*broken.jpg: no result.*\n.*missed.jpg: consider_vet/,
  );
  expect(stderr).toContain("Skipped ears/urgent/stray.jpg");
});

test("it says what is missing", async () => {
  await expect(judge("")).rejects.toThrow("Set VISION_URL");
  await expect(judge()).rejects.toThrow("no labelled photos");
});
