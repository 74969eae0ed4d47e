import {
  describeValue,
  MEASURE_NAMES,
  measurementsOf,
  weightChangeNote,
  type Dog,
  type Measure,
} from "@wagday/core";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import { TrendChart } from "@/components/TrendChart";
import { useStored } from "@/hooks/useStored";
import { readHistory } from "@/lib/db/history";
import { formatRelative } from "@/lib/format";
import { useToday } from "@/stores/clock";
import { useUser } from "@/stores/records";

// Six months of daily entries, or years of weekly ones.
const MOST_READINGS = 200;

export function MeasureCard({ dog, type }: { dog: Dog; type: Measure }): ReactElement | null {
  const today = useToday();
  const { units } = useUser();
  const stored = useStored(readHistory<"measurement">, dog.id, "measurement", {
    subject: type,
    limit: MOST_READINGS,
  });
  const readings = measurementsOf(stored ?? [], type);
  const latest = readings.at(-1);
  if (!latest) return null;
  const change = weightChangeNote(dog, readings, today);
  return (
    <Card
      icon="chart-line"
      label={MEASURE_NAMES[type]}
      aside={`Logged ${formatRelative(latest.date, today, "on ")}`}
    >
      <Text variant="title">{describeValue(type, latest.value, units)}</Text>
      <TrendChart type={type} readings={readings} />
      {change && <Notice icon="stethoscope">{change}</Notice>}
    </Card>
  );
}
