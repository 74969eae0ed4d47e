import type { Sex } from "./vocabulary";

export const withCommas = (value: number): string => String(value).replace(/\B(?=(\d{3})+$)/g, ",");

export const countOf = (count: number, noun: string, plural = `${noun}s`): string =>
  `${withCommas(count)} ${count === 1 ? noun : plural}`;

export const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** "Maple", "Maple and Otis", "Maple, Otis and Fig". */
export const listOf = (items: string[]): string =>
  items.length < 2 ? items.join("") : `${items.slice(0, -1).join(", ")} and ${items.at(-1)}`;

/** Intervals are always worded in days: a 30-day product is not a monthly one. */
export function describeRepeat(days: number | null): string {
  if (days === null) return "does not repeat";
  return days === 1 ? "every day" : `every ${countOf(days, "day")}`;
}

export const PRONOUNS: Record<Sex, { he: string; him: string; his: string }> = {
  m: { he: "he", him: "him", his: "his" },
  f: { he: "she", him: "her", his: "her" },
};

/** Fills `{word}` in one pass, so that a dog called "{age}" stays so. `{Word}` is capitalised. */
export const fillIn = (text: string, words: Record<string, string>): string =>
  text.replace(/\{(\w)(\w*)\}/g, (whole, first: string, rest: string) => {
    const word = words[first.toLowerCase() + rest] ?? whole;
    return first === first.toLowerCase() ? word : capitalise(word);
  });

/** For matching: lower case, without accents or apostrophes. */
export const fold = (text: string): string =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f'’]/g, "")
    .toLowerCase();
