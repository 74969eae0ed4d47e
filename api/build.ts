import { build } from "esbuild";
import { cp, rm } from "node:fs/promises";
import manifest from "./package.json";

await rm("dist", { recursive: true, force: true });
await build({
  entryPoints: { server: "server.ts", backup: "backup/backup.ts", restore: "backup/restore.ts" },
  outdir: "dist",
  bundle: true,
  platform: "node",
  format: "esm",
  sourcemap: true,
  // core is TypeScript source, so it goes into the bundle. The rest stays in node_modules.
  external: Object.keys(manifest.dependencies).filter((name) => name !== "@wagday/core"),
});
await cp("db/migrations", "dist/migrations", { recursive: true });
