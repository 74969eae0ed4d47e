import { Directory, File, Paths } from "expo-file-system";
import type { PhotoFiles } from "@/lib/services";

// Worked out on each use: iOS moves the app's folder in an update.
const fileOf = (name: string): File => new File(Paths.document, "photos", name);

export const photoFiles: PhotoFiles = {
  async keep(sourceUri, name) {
    const file = fileOf(name);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(file);
  },
  uriOf: async (name) => fileOf(name).uri,
  // React Native's FormData takes a file's address where the web takes a Blob.
  asFormPart: async (name) =>
    ({ uri: fileOf(name).uri, name: "photo.jpg", type: "image/jpeg" }) as unknown as Blob,
  async remove(name) {
    const file = fileOf(name);
    if (file.exists) file.delete();
  },
  async removeFolder(name) {
    const folder = new Directory(Paths.document, "photos", name);
    if (folder.exists) folder.delete();
  },
};
