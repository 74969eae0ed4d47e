import { tidy } from "./number";

/** What to dial for a number as people write it, or null. "+44 (0)20" drops its national zero. */
export function dialable(typed: string): string | null {
  const digits = tidy(typed)
    .replace(/^(\+\d+) ?\(0\)/, "$1")
    .replace(/[\s()./\-\u2010-\u2015\u202a-\u202e]/g, "");
  return /^\+?\d{3,17}$/.test(digits) ? digits : null;
}
