import glyphs from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { createRequire } from "node:module";
import { join } from "node:path";
import subsetFont from "subset-font";

// The whole Material Community font is 1.3 MB. This keeps the icons that the source names.
const FONT =
  "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf";
const SOURCES = ["mobile/app", "mobile/components", "dev/panel"];

const quoted = new Set<string>();
for (const folder of SOURCES) {
  for (const file of await readdir(folder, { recursive: true })) {
    const source = /\.tsx?$/.test(file) ? await readFile(join(folder, file), "utf8") : "";
    for (const [, word] of source.matchAll(/"([\w-]+)"/g)) quoted.add(word!);
  }
}

const used = Object.fromEntries(Object.entries(glyphs).filter(([name]) => quoted.has(name)));
const whole = await readFile(createRequire(import.meta.url).resolve(FONT));
await writeFile(
  "mobile/assets/icons.ttf",
  await subsetFont(whole, String.fromCodePoint(...Object.values(used))),
);
await writeFile("mobile/assets/icons.json", `${JSON.stringify(used, null, 2)}\n`);
