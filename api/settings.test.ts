import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, afterEach, expect, test, vi } from "vitest";
import { certificateChain, newKey } from "../test/support/certificates";
import { readSettings } from "./settings";

const folder = mkdtempSync(join(tmpdir(), "wagday-settings-"));
afterAll(() => rmSync(folder, { recursive: true }));
afterEach(() => vi.restoreAllMocks());

function file(name, contents) {
  writeFileSync(join(folder, name), contents);
  return join(folder, name);
}

const { root } = certificateChain();
const googleKey = { client_email: "wagday@example.com", private_key: newKey() };
const BASE = {
  DATABASE_URL: "postgres://localhost/wagday",
  PUBLIC_URL: "http://localhost",
  SMTP_URL: "smtp://localhost",
  MAIL_FROM: "hello@example.com",
  MEDIA_DIR: folder,
  PORT: "0",
  APPLE_TEAM_ID: "TEAM",
};
const STORES = {
  APPLE_APP_ID: "123",
  APPLE_ISSUER_ID: "issuer",
  APPLE_KEY_ID: "key",
  APPLE_KEY_FILE: file("key.p8", newKey()),
  APPLE_ROOT_CERT_FILES: file("root.cer", root),
  GOOGLE_KEY_FILE: file("google.json", JSON.stringify(googleKey)),
};

function complaint(env) {
  const said = vi.spyOn(console, "error").mockImplementation(() => {});
  expect(() => readSettings({ ...BASE, ...env })).toThrow("process.exit");
  return said.mock.calls[0][0];
}

test("the stores are optional", () => {
  const { apple, GOOGLE_KEY_FILE } = readSettings(BASE);
  expect([apple, GOOGLE_KEY_FILE]).toEqual([undefined, undefined]);
});

test("the stores' files are read at start", () => {
  expect(readSettings({ ...BASE, ...STORES })).toMatchObject({
    apple: { APPLE_APP_ID: 123, APPLE_ROOT_CERT_FILES: [root] },
    GOOGLE_KEY_FILE: googleKey,
  });
});

test("one of Apple's settings calls for the rest, named beside any other fault", () => {
  expect(complaint({ APPLE_KEY_ID: "key", MAIL_FROM: "" }).match(/[A-Z_]{5,}/g)).toEqual([
    "MAIL_FROM",
    "APPLE_APP_ID",
    "APPLE_ISSUER_ID",
    "APPLE_KEY_FILE",
    "APPLE_ROOT_CERT_FILES",
  ]);
});

test.each(["APPLE_KEY_FILE", "APPLE_ROOT_CERT_FILES", "GOOGLE_KEY_FILE"])(
  "%s must hold what it says",
  (name) => {
    expect(complaint({ ...STORES, [name]: file("empty.json", "{}") })).toContain(
      `${name} must be the path of`,
    );
  },
);
