import { createPrivateKey, X509Certificate } from "node:crypto";
import { readFileSync } from "node:fs";
import { z } from "zod";

const address = (protocol: RegExp, example: string): z.ZodURL =>
  z.url({ protocol, error: ({ input }) => (input ? `must look like ${example}` : "is missing") });

const list = z.string().transform((text) => text.split(",").map((item) => item.trim()));

const proxy = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(["loopback", "linklocal", "uniquelocal"]),
]);
const proxies = list.refine(
  (items) => items.every((item) => proxy.safeParse(item).success && !item.endsWith("/0")),
  "must list addresses or ranges, like 127.0.0.1,10.0.0.0/8",
);

const vision = z.object({
  VISION_URL: address(/^https?$/, "http://localhost:11434/v1").optional(),
  VISION_MODEL: z.string().default("qwen3.5:4b"),
  VISION_API_KEY: z.string().optional(),
  VISION_CONCURRENCY: z.coerce.number("must be a whole number, 1 or more").int().min(1).default(2),
});

/** A setting that names files, and gives what is in them. */
const fromDisk = <T>(holding: string, load: (setting: string) => T): z.ZodType<T, string> =>
  z.string("is missing").transform((setting, context) => {
    try {
      return load(setting);
    } catch {
      context.addIssue(`must be the path of ${holding}`);
      return z.NEVER;
    }
  });

const privateKey = z.string().refine((pem) => createPrivateKey(pem));
const googleKey = z.object({ client_email: z.string(), private_key: privateKey });

const apple = z.object({
  APPLE_APP_ID: z.coerce.number("is missing, or not a number").int().positive(),
  APPLE_ISSUER_ID: z.string("is missing"),
  APPLE_KEY_ID: z.string("is missing"),
  APPLE_KEY_FILE: fromDisk("a .p8 key", (path) => privateKey.parse(readFileSync(path, "utf8"))),
  APPLE_ROOT_CERT_FILES: fromDisk("each of Apple's root certificates", (paths) =>
    list.parse(paths).map((path) => new X509Certificate(readFileSync(path)).raw),
  ),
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
  TRUSTED_PROXIES: proxies.optional(),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  APPLE_TEAM_ID: z.string().optional(),
  ANDROID_CERT_SHA256: list.default([]),
  ...vision.shape,
  apple: apple.optional(),
  GOOGLE_KEY_FILE: fromDisk("a service account's JSON key", (path) =>
    googleKey.parse(JSON.parse(readFileSync(path, "utf8"))),
  ).optional(),
});

/** Any one of Apple's settings calls for all of them. */
const withAppleGroup = (env: NodeJS.ProcessEnv): object => ({
  ...env,
  apple: Object.keys(apple.shape).some((name) => env[name]) ? env : undefined,
});

export type Settings = z.output<typeof schema>;
export type AppleSettings = z.output<typeof apple>;
export type GoogleKey = z.output<typeof googleKey>;
export type VisionSettings = z.output<typeof vision>;

/** Ends the process with one line that names every setting that is missing or wrong. */
function read<T>(settings: z.ZodType<T>, env: NodeJS.ProcessEnv): T {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = settings.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(
    ({ path, message }) => `${String(path.at(-1))} ${message}`,
  );
  console.error(`Wagday can't start: ${faults.join("; ")}.`);
  process.exit(1);
}

export const readSettings = (env: NodeJS.ProcessEnv): Settings =>
  read(z.preprocess(withAppleGroup, schema), env);
export const readVisionSettings = (env: NodeJS.ProcessEnv): VisionSettings => read(vision, env);
