import { SCAN_AREAS } from "@wagday/core";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { cleanPhoto } from "../services/images";
import type { Analyzer } from "../services/ports";
import { examinePhoto } from "../services/scans/analyze";
import { LABELS, type Label, type LabelledPhoto } from "./labelled-photos";

export interface Verdict extends LabelledPhoto {
  /** Null when there was no result, and `failure` says why. */
  answer: Label | null;
  failure?: string;
}

export async function judgePhoto(
  analyzer: Analyzer,
  folder: string,
  photo: LabelledPhoto,
): Promise<Verdict> {
  try {
    const cleaned = await cleanPhoto(await readFile(join(folder, photo.path)));
    const { urgency } = await examinePhoto(analyzer, photo.area, cleaned);
    return { ...photo, answer: urgency ?? "retake" };
  } catch (error) {
    const { cause, message } = error as Error;
    return { ...photo, answer: null, failure: cause instanceof Error ? cause.message : message };
  }
}

const agrees = ({ answer, label }: Verdict): boolean => answer === label;

/** A retake or a failure counts: either way, the owner wasn't sent to a vet. */
const fallsShort = ({ answer, label }: Verdict): boolean =>
  LABELS.indexOf(answer ?? "retake") < LABELS.indexOf(label);

function share(verdicts: Verdict[], counts: (verdict: Verdict) => boolean): string {
  if (verdicts.length === 0) return "no photos";
  const count = verdicts.filter(counts).length;
  return `${count} of ${verdicts.length} (${Math.round((100 * count) / verdicts.length)}%)`;
}

export const describeVerdict = ({ path, answer, failure }: Verdict): string =>
  `${path}: ${answer ?? `no result (${failure})`}`;

export function summarise(verdicts: Verdict[]): string {
  const missed = (title: string, label: Label): string[] => {
    const cases = verdicts.filter((verdict) => verdict.label === label);
    const lines = cases.filter(fallsShort).map((verdict) => `  ${describeVerdict(verdict)}`);
    return [`${title}: ${share(cases, fallsShort)}`, ...lines];
  };
  const byArea = SCAN_AREAS.map((area) => {
    const ofArea = verdicts.filter((verdict) => verdict.area === area);
    return `  ${area}: ${share(ofArea, agrees)}`;
  });
  return [
    `Agreement: ${share(verdicts, agrees)}`,
    ...byArea,
    `No result: ${share(verdicts, ({ answer }) => answer === null)}`,
    ...missed("Missed urgent cases", "vet_soon"),
    ...missed("Missed consider-vet cases", "consider_vet"),
  ].join("\n");
}
