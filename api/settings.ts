import { z } from "zod";

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: ({ input }) => (input ? `must look like ${example}` : "is missing") });

const list = z.string().transform((text) => text.split(",").map((item) => item.trim()));

const vision = z.object({
  VISION_URL: address(/^https?$/, "http://localhost:11434/v1").optional(),
  VISION_MODEL: z.string().default("qwen3.5:4b"),
  VISION_API_KEY: z.string().optional(),
  VISION_CONCURRENCY: z.coerce.number("must be a whole number, 1 or more").int().min(1).default(2),
});

const schema = z.object({
  DATABASE_URL: z.string("is missing"),
  PUBLIC_URL: address(/^https?$/, "https://api.example.com").transform((url) =>
    url.replace(/\/+$/, ""),
  ),
  SMTP_URL: address(/^smtps?$/, "smtps://user:password@mail.example.com"),
  MAIL_FROM: z.string("is missing"),
  MEDIA_DIR: z.string("is missing"),
  PORT: z.coerce.number("is missing, or not a number").int().min(0).max(65_535),
  HOST: z.string().default("0.0.0.0"),
  TRUSTED_PROXIES: list.optional(),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_SHA256: list.default([]),
  ...vision.shape,
});

export type Settings = z.output<typeof schema>;
export type VisionSettings = z.output<typeof vision>;

/** Ends the process with one line that names every setting that is missing or wrong. */
function read<T>(settings: z.ZodType<T>, env: NodeJS.ProcessEnv): T {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settings.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${path.join(".")} ${message}`);
  console.error(`Wagday can't start: ${faults.join("; ")}.`);
  process.exit(1);
}

export const readSettings = (env: NodeJS.ProcessEnv): Settings => read(schema, env);
export const readVisionSettings = (env: NodeJS.ProcessEnv): VisionSettings => read(vision, env);
