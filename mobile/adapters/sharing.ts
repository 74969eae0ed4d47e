import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { shareAsync } from "expo-sharing";
import { Share } from "react-native";
import type { Sharing } from "@/lib/services";

const folder = (): Directory => new Directory(Paths.cache, "shared");

function forget(): void {
  if (folder().exists) folder().delete();
}

/** The app that it is shared with may read it later, so it stays until the next one is made. */
function freshFile(name: string): File {
  forget();
  folder().create();
  return new File(folder(), name);
}

export const sharing: Sharing = {
  async shareFile(name, mimeType, contents) {
    const file = freshFile(name);
    file.write(contents);
    await shareAsync(file.uri, { mimeType });
  },
  async sharePdf(name, html) {
    const file = freshFile(name);
    await new File((await printToFileAsync({ html })).uri).move(file);
    await shareAsync(file.uri, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
  async shareText(message) {
    await Share.share({ message });
  },
  forget,
};
