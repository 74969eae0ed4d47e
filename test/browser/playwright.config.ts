import { defineConfig } from "@playwright/test";
import { chromiumOptions, PHONE } from "../../dev/tools/chromium";

export default defineConfig({
  outputDir: "../../test-results",
  fullyParallel: true,
  workers: "75%",
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: "list",
  use: {
    ...PHONE,
    baseURL: process.env.STACK_URL,
    actionTimeout: 20_000,
    launchOptions: chromiumOptions(),
    screenshot: "only-on-failure",
  },
  webServer: {
    command: "node --import tsx serve.ts",
    wait: { stdout: /Serving (?<stack_url>\S+)/ },
    gracefulShutdown: { signal: "SIGTERM", timeout: 10_000 },
    timeout: 600_000,
  },
});
