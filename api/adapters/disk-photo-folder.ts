import { access, mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import type { PhotoFolder } from "../services/ports";

/** The folder is made only at start. If its mount goes later, writes must fail, not land beside it. */
export async function diskPhotoFolder(folder: string): Promise<PhotoFolder> {
  await mkdir(folder, { recursive: true });
  const pathOf = (id: string): string => join(folder, `${id}.jpg`);
  return {
    write: (id, jpeg) => writeFile(pathOf(id), jpeg, { flush: true, mode: 0o640 }),
    read: (id) => readFile(pathOf(id)),
    async remove(id) {
      await access(folder);
      await rm(pathOf(id), { force: true });
    },
  };
}
