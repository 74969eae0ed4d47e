import {
  currentCare,
  currentWeight,
  describeAge,
  describeBreed,
  describeValue,
  describeWeight,
  fold,
  isTreatment,
  listOf,
  logEntries,
  MEASURE_NAMES,
  measurementsOf,
  nextVaccine,
  plusMonths,
  SEX_LABELS,
  type Day,
  type DogFile,
  type LogEntry,
  type Measure,
  type User,
} from "@wagday/core";
import type { Reading } from "../chart";
import { formatDate, formatDay } from "../format";
import { describeCourse } from "../medicine";
import { fitOnePage, type Line } from "./fit-one-page";

/** One page of the owner's own records. The screen and the PDF both show this. */
export interface VetSummary {
  name: string;
  facts: string[];
  charts: { type: Measure; title: string; readings: Reading[]; latest: string }[];
  sections: { title: "Medicines" | "Vaccines" | "Notes and scans"; lines: Line[] }[];
  footnote: string;
}

const MOST_READINGS = 12;
const MOST_SPELLED_OUT = 4;

function factsOf(file: DogFile, { units }: User, today: Day): string[] {
  const { dog } = file;
  const shape = measurementsOf(file.measurement, "shape").at(-1);
  const sex =
    SEX_LABELS[dog.sex] +
    (dog.neutered === null ? "" : dog.neutered ? ", neutered" : ", not neutered");
  return [
    describeBreed(dog),
    [sex, describeAge(dog, today), describeWeight(currentWeight(file).weightKg, units)].join(" · "),
    shape &&
      `Body shape ${describeValue("shape", shape.value, units)} on ${formatDate(shape.date, today)}`,
    dog.microchip && `Microchip ${dog.microchip}`,
  ].flatMap((fact) => fact || []);
}

/** Running courses first, then treatments, then courses that ended in the last three months. */
function medicineLines(file: DogFile, today: Day): Line[] {
  const coursesEnding = (from: Day, before: Day): Line[] =>
    file.medicine
      .filter(({ endsOn }) => (endsOn ?? today) >= from && (endsOn ?? today) < before)
      .map((medicine) => [
        medicine.name +
          (medicine.purpose && ` (${medicine.purpose})`) +
          (medicine.instructions && `: ${medicine.instructions}`),
        describeCourse(medicine, today),
      ]);
  const treatments = currentCare(file).flatMap(({ item, lastLogs: [last] }): Line[] =>
    isTreatment(item.type) && last
      ? [[item.title, `Last given ${formatDate(last.date, today)}`]]
      : [],
  );
  return [
    ...coursesEnding(today, "9999"),
    ...treatments,
    ...coursesEnding(plusMonths(today, -3), today),
  ];
}

const isOngoing = (entry: LogEntry): boolean => entry.kind === "note" && entry.record.ongoing;

/** What a vet would miss most comes first, since the page may not hold everything. */
function importanceOf(entry: LogEntry): number {
  if (entry.kind === "scan") return Number(entry.record.result?.urgency !== "monitor");
  return (
    Number(isOngoing(entry)) + Number(entry.kind === "note" && entry.record.type !== "general")
  );
}

export function summariseForVet(file: DogFile, user: User, today: Day): VetSummary {
  const on = (day: Day): string => formatDate(day, today);
  const entries = logEntries(file, user.units);

  const vaccines = entries
    .filter((entry) => entry.kind === "vaccine")
    .filter(
      ({ title }, index, all) =>
        all.findIndex((other) => fold(other.title) === fold(title)) === index,
    )
    .map(({ title, date, record }): Line => {
      const next = nextVaccine(file, record)?.nextDue;
      return [title, formatDay(date, "dated") + (next ? `, next ${formatDay(next, "dated")}` : "")];
    });

  const notes = entries
    .filter((entry) => entry.kind === "note" || entry.kind === "scan")
    .filter((entry) => isOngoing(entry) || entry.date >= plusMonths(today, -6))
    .sort((a, b) => importanceOf(b) - importanceOf(a))
    .map((entry): Line => [
      entry.title,
      (isOngoing(entry) ? "Ongoing since " : "") + on(entry.date),
    ]);

  const sections = fitOnePage<VetSummary["sections"][number]>([
    { title: "Medicines", lines: medicineLines(file, today) },
    { title: "Vaccines", lines: vaccines },
    { title: "Notes and scans", lines: notes },
  ]);
  const charts = (["weight", "breaths"] as const).map((type) => {
    const readings = measurementsOf(file.measurement, type).slice(-MOST_READINGS);
    const spelled = readings
      .slice(-MOST_SPELLED_OUT)
      .map(
        ({ value, date }) =>
          `${type === "weight" ? describeWeight(value, user.units) : value} on ${on(date)}`,
      );
    return {
      type,
      readings,
      title: MEASURE_NAMES[type] + (type === "breaths" ? " a minute" : ""),
      latest: spelled.join(" · "),
    };
  });
  const people = listOf(file.owner.flatMap(({ name }) => name || []));
  return {
    name: file.dog.name,
    facts: factsOf(file, user, today),
    charts: charts.filter(({ readings }) => readings.length > 0),
    sections: sections.map(({ title, lines }) => ({
      title,
      lines: lines.length > 0 ? lines : [["None recorded", ""]],
    })),
    footnote: `Recorded at home${people && ` by ${people}`}, in Wagday. ${formatDay(today, "dated")}.`,
  };
}
