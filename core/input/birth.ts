import { dayFromParts, daysBetween, plusDays, plusMonths, type Day } from "../days";
import { LIMITS } from "../limits";
import { possibleNumbers, tidy, type Reading } from "./number";

export interface Birth {
  birthDate: Day;
  birthDateEstimated: boolean;
}

const MONTHS =
  "january february march april may june july august september october november december".split(
    " ",
  );
const NUMBER_WORDS =
  "one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen twenty".split(
    " ",
  );
const AGE_PART =
  /((?:\d+ )?\d+\/\d+|\d*[.,]?\d+)[ -]?(y(?:ears?|rs?|o)?|m(?:onths?|os?|ths?)?|w(?:eeks?|ks?)?|d(?:ays?)?)(?![a-z])/g;
const FILLER =
  /\b(about|around|approx|approximately|roughly|maybe|almost|nearly|ish|old|and)\b|[~,.? -]/g;
const UNREADABLE = "Enter a date like 14 Jan 2025, or an age like 3 months.";
const TOO_OLD = `That is more than ${LIMITS.ageYears} years ago. Check the year.`;

export function birthDateProblem(birthDate: Day, today: Day): string | null {
  if (birthDate > today) return "That birthday is in the future.";
  return birthDate < plusMonths(today, -12 * LIMITS.ageYears) ? TOO_OLD : null;
}

/** 0 for what is no month. */
const monthNumber = (word: string): number =>
  /^\d\d?$/.test(word)
    ? Number(word)
    : MONTHS.findIndex((name) => word.length > 2 && name.startsWith(word)) + 1;

function readAge(text: string, today: Day): Reading<Day> | null {
  const plain = text
    .replace(/ (years?|months?) and a half/, " 1/2 $1")
    .replace(" and a half", " 1/2")
    .replace("half a ", "1/2 ")
    .replace(/[a-z]+/g, (word) => String(word === "a" ? 1 : NUMBER_WORDS.indexOf(word) + 1 || word))
    .replace(/\b(\d\d?) ?(?:-|–|to|or) ?(\d\d?)(?= ?[a-z])/, (_, from, to) =>
      String((Number(from) + Number(to)) / 2),
    );
  const parts = [...plain.matchAll(AGE_PART)];
  if (parts.length === 0 || plain.replace(AGE_PART, " ").replace(FILLER, "")) return null;

  const total = (letter: string): number =>
    parts
      .filter(([, , unit]) => unit?.startsWith(letter))
      .reduce((sum, [, amount = ""]) => sum + (possibleNumbers(amount)[0] ?? 0), 0);
  const months = total("y") * 12 + total("m");
  const days = Math.round((months % 1) * 30 + total("w") * 7 + total("d"));
  if (months + days / 31 > 12 * LIMITS.ageYears) return { problem: TOO_OLD };
  return { value: plusDays(plusMonths(today, -Math.floor(months)), -days) };
}

/** "2021" or "March 2021": the middle of it, or of as much of it as has passed. */
function readRoughDate(text: string, today: Day): Reading<Day> | null {
  const [, word, year] = /^(?:([a-z]+|\d\d?)[ ,./-]+)?(\d{4})$/.exec(text) ?? [];
  const first = year && dayFromParts(Number(year), word ? monthNumber(word) : 1, 1);
  if (!first) return null;
  const passed = Math.max(0, daysBetween(first, today));
  return { value: plusDays(first, Math.floor(Math.min(word ? 28 : 364, passed) / 2)) };
}

function readDate(text: string): Reading<Day> {
  const parts = text.replace(/(\d)(st|nd|rd|th)\b|\bof\b/g, "$1").match(/\d+|[a-z]+/g) ?? [];
  const yearAt = parts.findIndex((part) => /^\d{4}$/.test(part));
  if (parts.length !== 3) return { problem: UNREADABLE };
  if (yearAt < 0) return { problem: "Write the year in full, like 14 Jan 2025." };

  const [first = "", second = ""] = parts.filter((_, index) => index !== yearAt);
  const on = (month: string, date: string): Day | null => {
    return dayFromParts(
      Number(parts[yearAt]),
      monthNumber(month),
      /^\d\d?$/.test(date) ? Number(date) : 0,
    );
  };
  const monthFirst = on(first, second);
  const dayFirst = yearAt === 0 ? null : on(second, first);
  if (monthFirst && dayFirst && monthFirst !== dayFirst) {
    return { problem: "The day and month could be either way round. Spell the month out." };
  }
  const value = monthFirst ?? dayFirst;
  return value ? { value } : { problem: "That date isn’t on the calendar." };
}

/** Reads a birthday ("14 Jan 2025") or an age ("about 4 years"), which gives an estimated one. */
export function readBirth(typedText: string, today: Day): Reading<Birth> {
  const text = tidy(typedText);
  if (text.length > LIMITS.titleLength) return { problem: UNREADABLE };
  if (/^\d\d?$/.test(text)) return { problem: `Is that ${text} weeks, months or years?` };
  const age = readAge(text, today) ?? readRoughDate(text, today);
  const reading = age ?? (/\d/.test(text) ? readDate(text) : { problem: UNREADABLE });
  if ("problem" in reading) return reading;
  const problem = birthDateProblem(reading.value, today);
  return problem ? { problem } : { value: { birthDate: reading.value, birthDateEstimated: !!age } };
}

/** A birthday in words that `readBirth` reads back, whatever the phone's language. */
export function spellDay(day: Day): string {
  const month = MONTHS[Number(day.slice(5, 7)) - 1] ?? "";
  return `${Number(day.slice(8))} ${month[0]?.toUpperCase()}${month.slice(1, 3)} ${day.slice(0, 4)}`;
}
