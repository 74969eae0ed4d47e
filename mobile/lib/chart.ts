import {
  LIMITS,
  USUAL_BREATHS_MAX,
  weightIn,
  type Measure,
  type Measurement,
  type WeightUnit,
} from "@wagday/core";
import { scaleLinear } from "d3-scale";
import { area, line } from "d3-shape";
import { formatDay } from "./format";

export type Reading = Pick<Measurement, "date" | "value">;
type Point = [x: number, y: number];

/** Where everything on a chart goes. The screens and the vet's page both draw from this. */
export interface ChartLayout {
  left: number;
  right: number;
  linePath: string;
  areaPath: string;
  dots: Point[];
  gridLines: number[];
  labels: { text: string; x: number; y: number; anchor: "start" | "middle" | "end" }[];
  /** The height of the dashed line at 30 breaths. */
  limitY: number | null;
}

const MOST_DOTS = 16;

function valueRange(type: Measure, values: number[]): [number, number] {
  if (type === "shape") return [LIMITS.shape.min, LIMITS.shape.max];
  if (type === "weight") return [Math.min(...values) * 0.85, Math.max(...values) * 1.05];
  return [Math.min(10, ...values), Math.max(USUAL_BREATHS_MAX + 5, ...values)];
}

/** `readings` are oldest first, and there is at least one. */
export function layOutChart(
  type: Measure,
  readings: Reading[],
  units: WeightUnit,
  { width, height }: { width: number; height: number },
): ChartLayout {
  const [left, right, top, bottom] = [32, width - 8, 10, height - 24];
  const values = readings.map(({ value }) => (type === "weight" ? weightIn(value, units) : value));
  const [first, last] = [readings[0]!.date, readings.at(-1)!.date];
  const x = scaleLinear([Date.parse(first), Date.parse(last)], [left + 6, right]);
  const y = scaleLinear(valueRange(type, values), [bottom, top]);
  const ticks = type === "shape" ? [1, 5, 9] : y.nice(3).ticks(3);
  const points = readings.map(({ date }, index): Point => [x(Date.parse(date)), y(values[index]!)]);

  const dateStyle = first.slice(0, 4) === last.slice(0, 4) ? "short" : "dated";
  const labels: ChartLayout["labels"] = ticks.map((tick) => ({
    text: String(tick),
    x: left - 6,
    y: y(tick) + 4,
    anchor: "end",
  }));
  labels.push({
    text: formatDay(last, dateStyle),
    x: x(Date.parse(last)),
    y: height - 5,
    anchor: first === last ? "middle" : "end",
  });
  if (first !== last)
    labels.push({ text: formatDay(first, dateStyle), x: left, y: height - 5, anchor: "start" });
  const limitY = type === "breaths" ? y(USUAL_BREATHS_MAX) : null;
  if (limitY)
    labels.push({ text: "Above 30, mention to your vet", x: left, y: limitY - 6, anchor: "start" });

  return {
    left,
    right,
    linePath: line()(points) ?? "",
    areaPath: area().y0(bottom)(points) ?? "",
    dots: points.length > MOST_DOTS ? points.slice(-1) : points,
    gridLines: ticks.map(y).filter((each) => each !== limitY),
    labels,
    limitY,
  };
}
