import { expect } from "vitest";

/** Matches a reply that is RFC 9457 problem details, with `words` in its sentence. */
export const problem = (status, words = /\w/) => ({
  status,
  type: expect.stringContaining("application/problem+json"),
  body: {
    type: "about:blank",
    title: expect.any(String),
    status,
    detail: expect.stringMatching(words),
  },
});
