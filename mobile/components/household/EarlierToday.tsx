import {
  careCalendar,
  compareText,
  dosesOn,
  planDay,
  shortTitle,
  type Day,
  type DogFile,
} from "@wagday/core";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { StripedRow, type Stripe } from "@/components/StripedRow";
import { stripeOf } from "@/components/task/stripes";
import type { Deed } from "@/lib/deeds";
import { careCredit } from "@/stores/care";
import { useToday } from "@/stores/clock";
import { doseCredit } from "@/stores/doses";
import { taskCredit } from "@/stores/routine";

interface Happening {
  first?: Deed;
  stripe: Stripe;
  title: string;
  note: string;
}

function happenings(file: DogFile, today: Day): Happening[] {
  const of = ([first]: Deed[], stripe: Stripe, what: string, note: string): Happening => ({
    first,
    stripe,
    note,
    title: `${what} for ${file.dog.name}`,
  });
  return [
    ...planDay(file, today).map((task) =>
      of(task.completions, stripeOf(task), shortTitle(task), taskCredit(file, task)),
    ),
    ...dosesOn(file, today).map((dose) =>
      of(dose.records, "health", dose.medicine.name, doseCredit(file, dose)),
    ),
    ...careCalendar(
      file,
      today,
    )(today).map(({ item, logs }) => of(logs, "action", item.title, careCredit(file, item, logs))),
  ].filter(({ first }) => first);
}

/** Who did what and when, latest first. There are no rankings. */
export function EarlierToday({ files }: { files: DogFile[] }): ReactElement | null {
  const today = useToday();
  const all = files
    .flatMap((file) => happenings(file, today))
    .sort((a, b) => compareText(b.first!.createdAt, a.first!.createdAt));
  if (all.length === 0) return null;
  return (
    <Card holdsRows icon="clock-outline" label="Earlier today">
      {all.map(({ first, ...row }) => (
        <StripedRow key={first!.id} {...row} />
      ))}
    </Card>
  );
}
