import { CODE_ALPHABET } from "@wagday/core";
import { hash, randomBytes, randomInt } from "node:crypto";

export const newToken = (): string => randomBytes(32).toString("base64url");

export const newCode = (length: number): string =>
  Array.from({ length }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");

/** Tokens and codes are stored only as this. */
export const fingerprint = (secret: string): string => hash("sha256", secret, "base64url");
