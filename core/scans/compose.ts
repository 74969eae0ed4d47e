import type { ScanResult } from "../records";
import { URGENCIES, type ScanArea, type Urgency } from "../vocabulary";
import {
  findingChoices,
  findingsOf,
  HOME_CARE,
  scanSubject,
  SOMETHING_UNUSUAL,
  TOO_UNCLEAR,
  warningSigns,
  type Finding,
} from "./catalogue";

/** All that a model gets to say about a photo. */
export interface Sighting {
  areaVisible: boolean;
  findings: string[];
}

export interface UrgencyAdvice {
  title: string;
  text: string;
}

type Graded = Pick<ScanResult, "urgency" | "emergency">;

export const URGENCY_NAMES: Record<Urgency, string> = {
  monitor: "Monitor",
  consider_vet: "Consider vet",
  vet_soon: "Vet soon",
};

const LEVELS = [null, ...URGENCIES, "emergency"] as const;
const PARTLY_UNCLEAR = "Some of the photo was hard to make out, so there may be more to see.";

const EMPTY: ScanResult = {
  observations: [],
  causes: [],
  homeCare: [],
  vetIf: [],
  urgency: null,
  areaVisible: true,
  emergency: false,
  notice: null,
};

const level = ({ urgency, emergency }: Graded): number =>
  LEVELS.indexOf(emergency ? "emergency" : urgency);
const mostUrgentFirst = (a: Graded, b: Graded): number => level(b) - level(a);
const step = (key: string): string => HOME_CARE[key]!.text;
const tidy = (lines: string[], unwanted: string[] = []): string[] =>
  [...new Set(lines)].filter((line) => !unwanted.includes(line));

/** Drops repeats, and whatever was written for a milder result than this one turned out to be. */
function fitToUrgency(result: ScanResult, area: ScanArea): ScanResult {
  const tooMild = Object.values(HOME_CARE)
    .filter(({ upTo }) => LEVELS.indexOf(upTo) < level(result))
    .map(({ text }) => text);
  // "See a vet if it gets worse" reads as leave to wait, once a vet is needed anyway.
  const overtaken = [
    ...findingsOf(area)
      .filter((finding) => finding.urgency === "monitor" && level(finding) < level(result))
      .map(({ vetIf }) => vetIf),
    ...warningSigns(area)
      .filter((sign) => level(sign) <= level(result))
      .map(({ watchFor }) => watchFor),
  ];
  const toWatchFor = warningSigns(area).map(({ watchFor }) => watchFor);
  return {
    ...result,
    causes: tidy(result.causes),
    homeCare: tidy([...(result.emergency ? [step("calm")] : []), ...result.homeCare], tooMild),
    vetIf: tidy([...result.vetIf, ...toWatchFor], overtaken),
  };
}

/** A key that the catalogue lacks counts as something unusual, never as nothing. */
function findingsNamed(area: ScanArea, keys: string[]): Finding[] {
  const known = findingChoices(area).map(({ key }) => key);
  const named = keys.map((key) => (known.includes(key) ? key : SOMETHING_UNUSUAL.key));
  return findingsOf(area)
    .filter(({ key }) => named.includes(key))
    .sort(mostUrgentFirst);
}

function describe(area: ScanArea, { areaVisible, findings }: Sighting): Partial<ScanResult> {
  const subject = `your dog’s ${scanSubject(area)}`;
  const found = findingsNamed(area, findings);
  const [worst] = found;
  const isUnclear = !areaVisible || findings.includes(TOO_UNCLEAR.key);

  // A poor photo is enough to send someone to a vet, but never enough to reassure them.
  if (isUnclear && (!worst || worst.urgency === "monitor")) {
    const why = areaVisible
      ? `This photo is too unclear to tell us anything about ${subject}.`
      : `We couldn’t see ${subject} in this photo.`;
    return { areaVisible: false, observations: [why], homeCare: [step("retake")] };
  }
  if (!worst) {
    return {
      urgency: "monitor",
      observations: [
        `Nothing stood out in this photo of ${subject}. A photo can’t show everything.`,
      ],
      homeCare: [step("recheck")],
    };
  }
  return {
    urgency: worst.urgency,
    emergency: worst.emergency,
    observations: found
      .map(({ observation }) => observation)
      .concat(isUnclear ? PARTLY_UNCLEAR : []),
    causes: found.flatMap(({ causes }) => causes),
    homeCare: Object.keys(HOME_CARE)
      .filter((key) => found.some(({ homeCare }) => homeCare.includes(key)))
      .map(step),
    vetIf: found.map(({ vetIf }) => vetIf),
  };
}

/** Every word comes from this module or the catalogue, and none from the model. */
export const composeResult = (area: ScanArea, sighting: Sighting): ScanResult =>
  fitToUrgency({ ...EMPTY, ...describe(area, sighting) }, area);

/** Only ever raises. To take back a "yes", call it again on the result as it first came. */
export function withSigns(
  result: ScanResult | null,
  area: ScanArea,
  signKeys: string[],
): ScanResult | null {
  const signs = warningSigns(area)
    .filter(({ key }) => signKeys.includes(key))
    .sort(mostUrgentFirst);
  const [worst] = signs;
  if (!worst) return result;
  const base = result ?? EMPTY;
  const { urgency, emergency } = level(worst) > level(base) ? worst : base;
  const vetIf = [...signs.map(({ advice }) => advice), ...base.vetIf];
  return fitToUrgency({ ...base, urgency, emergency, vetIf }, area);
}

export function urgencyAdvice({ urgency, emergency }: Graded, area: ScanArea): UrgencyAdvice {
  if (emergency) {
    return {
      title: "Call a vet now",
      text: "This shouldn’t wait. Phone your vet, or an out-of-hours vet if yours is closed.",
    };
  }
  switch (urgency) {
    case "vet_soon":
      return area === "eyes"
        ? { title: "See a vet today", text: "Eyes can change quickly, so ask to be seen today." }
        : { title: "See a vet soon", text: "Phone your vet, and ask to be seen within 24 hours." };
    case "consider_vet":
      return {
        title: "Worth a vet’s look",
        text: "Book a visit within a week, or sooner if it gets worse.",
      };
    case "monitor":
      return {
        title: "Keep an eye on it",
        text: "Check again in 2–3 days, or sooner if anything changes.",
      };
    case null:
      return {
        title: "Try another photo",
        text: "We can’t tell from this one. If you’re worried, phone your vet.",
      };
  }
}
