import { readFileSync } from "node:fs";
import { join } from "node:path";

const DIST = join(import.meta.dirname, "../../mobile/dist");

type Manifest = { fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }> };

/** The files that `npm run build` made for each platform. */
export function builtBundles(): { platform: string; bytecode: string; assets: string[] }[] {
  const { fileMetadata }: Manifest = JSON.parse(readFileSync(join(DIST, "metadata.json"), "utf8"));
  return Object.entries(fileMetadata).map(([platform, { bundle, assets }]) => ({
    platform,
    bytecode: join(DIST, bundle),
    assets: assets.map(({ path }) => join(DIST, path)),
  }));
}
