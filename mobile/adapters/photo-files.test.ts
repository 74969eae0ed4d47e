import { expect, jest, test } from "@jest/globals";
import { Paths } from "expo-file-system";
import { existsSync, mkdtempSync, readFileSync, renameSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { photoFiles } from "./photo-files";

// expo-file-system's files and folders, on this computer's disk.
jest.mock("expo-file-system", () => {
  const [fs, path] = [jest.requireActual("node:fs"), jest.requireActual("node:path")];
  function Entry(...parts) {
    const uri = path.join(...parts);
    return {
      uri,
      exists: fs.existsSync(uri),
      parentDirectory: { create: () => fs.mkdirSync(path.dirname(uri), { recursive: true }) },
      copy: async (to) => fs.copyFileSync(uri, to.uri),
      delete: () => fs.rmSync(uri, { recursive: true }),
    };
  }
  return { File: Entry, Directory: Entry, Paths: {} };
});

test("a draft's photo outlasts a purged cache and a moved app folder, and goes at sign-out", async () => {
  const phone = mkdtempSync(join(tmpdir(), "wagday-"));
  const cached = join(phone, "picked.jpg");
  Paths.document = join(phone, "before-update");
  writeFileSync(cached, "an ear");
  await photoFiles.keep(cached, "owner/draft.jpg");

  rmSync(cached);
  renameSync(Paths.document, (Paths.document = join(phone, "after-update")));
  const uri = await photoFiles.uriOf("owner/draft.jpg");
  expect(readFileSync(uri, "utf8")).toBe("an ear");

  await photoFiles.removeFolder("owner");
  expect(existsSync(uri)).toBe(false);
  rmSync(phone, { recursive: true });
});
