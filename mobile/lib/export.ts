import {
  careStatus,
  currentWeight,
  isDoneBy,
  logEntries,
  nameOfDoer,
  weightIn,
  type DogFile,
  type Entitlement,
  type LogEntry,
  type User,
} from "@wagday/core";
import Papa from "papaparse";

const BYTE_ORDER_MARK = "\uFEFF";
const COLUMNS = ["Date", "Dog", "Kind", "Entry", "Value", "Details", "By", "Recorded (UTC)"];

/** Every record, with the values that are worked out on read filled in. */
export function toJson(user: User, entitlement: Entitlement | null, files: DogFile[]): string {
  const dogs = files.map((file) => ({
    ...file,
    dog: { ...file.dog, weightKg: currentWeight(file).weightKg },
    careItem: file.careItem.map((item) => ({
      ...item,
      nextDue: careStatus(item, file.careLog).nextDue,
    })),
  }));
  return JSON.stringify({ user, entitlement, dogs }, null, 2);
}

/** The apostrophe stops a spreadsheet from taking an owner's words for a formula, number or date. */
const asText = (words = ""): string =>
  /^\s*[=+\-@＝＋－＠]|^[\d.,][\d\s.,:/%e-]*$|^(true|false)$/i.test(words) ? `'${words}` : words;

function valueOf(entry: LogEntry, user: User): number | undefined {
  if (entry.kind !== "measurement") return undefined;
  return entry.record.type === "weight"
    ? weightIn(entry.record.value, user.units)
    : entry.record.value;
}

/** One row for each thing logged. The mark at its start tells Excel that the file is UTF-8. */
export function toCsv(user: User, files: DogFile[]): string {
  const data = files.flatMap((file) =>
    logEntries(file, user.units).map((entry) => [
      entry.date,
      asText(file.dog.name),
      entry.category,
      asText(entry.title),
      valueOf(entry, user),
      asText(entry.detail),
      "by" in entry.record
        ? asText(
            (isDoneBy(file, user.id, entry.record) && user.name) ||
              nameOfDoer(file, user.id, entry.record),
          )
        : "",
      entry.record.createdAt.slice(0, 16).replace("T", " "),
    ]),
  );
  return BYTE_ORDER_MARK + Papa.unparse({ fields: COLUMNS, data });
}
