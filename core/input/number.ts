import { within, type Range } from "../limits";
import { withCommas } from "../words";

/** What typed text means, or a sentence that says why it can't be used. */
export type Reading<T> = { value: T } | { problem: string };

/** Lower case, plain digits and single spaces, with "1½" spelled "1 1/2". */
export const tidy = (text: string): string =>
  text
    .replace(/[¼-¾⅐-⅞]/g, " $&")
    .normalize("NFKC")
    .replace(/⁄/g, "/")
    .replace(/\s+/g, " ")
    .trim()
    .toLowerCase();

/** Every number that the digits could mean: "3,500" is 3.5 in Berlin and 3500 in Boston. */
export function possibleNumbers(digits: string): number[] {
  const fraction = /^(?:(\d+) )?(\d+)\/([1-9]\d*)$/.exec(digits);
  if (fraction) return [Number(fraction[1] ?? 0) + Number(fraction[2]) / Number(fraction[3])];
  const numbers: number[] = [];
  if (/^(\d+[.,]?|\d*[.,]\d+)$/.test(digits)) numbers.push(Number(digits.replace(",", ".")));
  if (/^[1-9]\d{0,2}([., ]\d{3})+$/.test(digits)) numbers.push(Number(digits.replace(/\D/g, "")));
  return numbers;
}

/** The range settles what a comma means. The field's own unit may follow the digits. */
export function readNumber(text: string, range: Range, unit: string): Reading<number> {
  const [, digits = "", suffix = ""] = /^([\d.,/ ]*?) ?([a-z]*)$/.exec(tidy(text)) ?? [];
  const [value, other] = unit.startsWith(suffix)
    ? possibleNumbers(digits).filter((number) => within(number, range))
    : [];
  if (value === undefined) {
    return { problem: `Enter a number from ${range.min} to ${withCommas(range.max)} ${unit}.` };
  }
  return other === undefined ? { value } : { problem: `Is that ${value} or ${other}?` };
}
