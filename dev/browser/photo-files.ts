import type { PhotoFiles } from "@/lib/services";

const folderOf = (name: string): Promise<Cache> => caches.open(name.split("/")[0]!);

async function read(name: string): Promise<Blob> {
  return (await (await folderOf(name)).match(`/${name}`))?.blob() ?? new Blob();
}

/** Cache Storage lasts through a reload, as the phone's document folder lasts through a restart. */
export const photoFiles: PhotoFiles = {
  async keep(sourceUri, name) {
    const photo = await (await fetch(sourceUri)).blob();
    await (await folderOf(name)).put(`/${name}`, new Response(photo));
  },
  uriOf: async (name) => URL.createObjectURL(await read(name)),
  asFormPart: read,
  async remove(name) {
    await (await folderOf(name)).delete(`/${name}`);
  },
  async removeFolder(folder) {
    await caches.delete(folder);
  },
};
