import { useNavigation } from "@react-navigation/native";
import {
  capitalise,
  describeRepeat,
  dueAdvice,
  isDoubled,
  isTreatment,
  loggedKinds,
  type CareEntry,
  type CareType,
  type Day,
  type DogFile,
} from "@wagday/core";
import type { ReactElement } from "react";
import { CheckBox } from "@/components/CheckBox";
import { DOUBLED_CHIP } from "@/components/medicine/DoubleDose";
import { StripedRow, type Stripe } from "@/components/StripedRow";
import { formatClock, formatRelative } from "@/lib/format";
import { careCredit, markCareDone } from "@/stores/care";
import { useToday } from "@/stores/clock";
import { undoDeeds } from "@/stores/deeds";

const stripeFor = (type: CareType): Stripe =>
  isTreatment(type) || type === "vet_visit" ? "health" : "action";

function detailOf({ item, state, status }: CareEntry, today: Day): string {
  if (!status) return "No longer on the calendar";
  const { nextDue } = status;
  const repeat = describeRepeat(item.intervalDays);
  if (state === "done")
    return capitalise(
      nextDue ? `${repeat} · next ${formatRelative(nextDue, today, "on ")}` : repeat,
    );
  if (state !== "due" || nextDue === today) return `${formatClock(item.time)} · ${repeat}`;
  return `Since ${formatRelative(nextDue!, today)}. ${dueAdvice(status, today)}`;
}

interface Props {
  file: DogFile;
  entry: CareEntry;
  namesDog?: boolean;
}

export function CareRow({ file, entry, namesDog }: Props): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const { item, state, logs, status } = entry;
  const title = namesDog ? `${item.title} for ${file.dog.name}` : item.title;
  const open = (): void =>
    navigation.navigate("CareItem", { dogId: item.dogId, careItemId: item.id });

  async function toggle(): Promise<void> {
    if (state === "done") return undoDeeds(file, loggedKinds(item), logs);
    // A visit's own screen offers a note about it.
    if ((await markCareDone(file, item, today)) && item.type === "vet_visit") open();
  }
  return (
    <StripedRow
      stripe={state === "due" ? "outline" : stripeFor(item.type)}
      title={title}
      chip={state === "due" ? { text: "Due" } : isDoubled(item, logs) ? DOUBLED_CHIP : undefined}
      detail={detailOf(entry, today)}
      note={careCredit(file, item, logs)}
      onPress={status && open}
    >
      {status && (state === "due" || state === "done") && (
        <CheckBox label={title} checked={state === "done"} onPress={toggle} />
      )}
    </StripedRow>
  );
}
