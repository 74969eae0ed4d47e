import { fileURLToPath } from "node:url";
import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": fileURLToPath(new URL("mobile", import.meta.url)) } },
  test: {
    include: ["{core,api,mobile,test}/**/*.test.ts"],
    exclude: ["**/node_modules", "mobile/adapters", "test/native"],
    setupFiles: "test/support/seed.ts",
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
