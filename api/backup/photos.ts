import { copyFile, mkdir, readdir, rename, stat } from "node:fs/promises";
import { join } from "node:path";

export const photosIn = (backup: string): string => join(backup, "media");

export const listPhotos = async (folder: string): Promise<string[]> =>
  (await readdir(folder)).filter((name) => name.endsWith(".jpg"));

const sizeOf = (path: string): Promise<number | null> =>
  stat(path).then(
    ({ size }) => size,
    (error: NodeJS.ErrnoException) => (error.code === "ENOENT" ? null : Promise.reject(error)),
  );

/** A photo never changes, so one that is there whole stays. One that goes meanwhile is skipped. */
export async function copyMissingPhotos(from: string, to: string): Promise<void> {
  const names = await listPhotos(from);
  await mkdir(to, { recursive: true });
  for (const name of names) {
    const [source, target] = [join(from, name), join(to, name)];
    if (((await sizeOf(target)) ?? 0) >= ((await sizeOf(source)) ?? 0)) continue;
    await copyFile(source, target).catch(async (error: unknown) => {
      if ((await sizeOf(source)) !== null) throw error;
    });
  }
}

/** No row lists these, so nothing would ever remove them, not even deleting their account. */
export async function moveUnlistedPhotos(
  mediaDir: string,
  backup: string,
  to: string,
): Promise<number> {
  const listed = new Set(await listPhotos(photosIn(backup)));
  const unlisted = (await listPhotos(mediaDir)).filter((name) => !listed.has(name));
  if (unlisted.length > 0) await mkdir(to, { recursive: true });
  for (const name of unlisted) await rename(join(mediaDir, name), join(to, name));
  return unlisted.length;
}
