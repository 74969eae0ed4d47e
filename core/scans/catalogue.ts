import data from "../data/scan-catalogue.json";
import type { ScanArea, Urgency } from "../vocabulary";

export const SCAN_DISCLAIMER =
  "This is guidance from one photo, not a diagnosis. Your vet knows your dog best.";
export const UNREADABLE_PHOTO = "We couldn't read this photo, try better light.";

/** What a model may pick. It sees these two fields, and none of the owner's wording. */
export interface FindingChoice {
  key: string;
  looksLike: string;
}

export interface Finding extends FindingChoice {
  /** A minimum. */
  urgency: Urgency;
  emergency: boolean;
  observation: string;
  causes: string[];
  /** Keys of `HOME_CARE`. Findings share their steps, so that together they don't repeat. */
  homeCare: string[];
  /** Never says to wait, so it stays true beside anything more urgent. */
  vetIf: string;
}

export interface WarningSign {
  key: string;
  question: string;
  urgency: Urgency;
  emergency: boolean;
  /** Shown after a "yes". */
  advice: string;
  /** Shown for as long as a "yes" would raise the result. */
  watchFor: string;
}

export interface HomeCareStep {
  text: string;
  /** The most urgent result that this is still good advice for. */
  upTo: Urgency | "emergency";
}

interface Catalogue {
  homeCare: Record<string, HomeCareStep>;
  unusual: Finding;
  unclear: FindingChoice;
  areas: Record<ScanArea, { subject: string; findings: Finding[]; signs: WarningSign[] }>;
}

const catalogue = data as Catalogue;

export const HOME_CARE = catalogue.homeCare;
export const SOMETHING_UNUSUAL = catalogue.unusual;
export const TOO_UNCLEAR = catalogue.unclear;

/** Completes "your dog’s …". */
export const scanSubject = (area: ScanArea): string => catalogue.areas[area].subject;

export const findingsOf = (area: ScanArea): Finding[] => [
  ...catalogue.areas[area].findings,
  SOMETHING_UNUSUAL,
];

export const findingChoices = (area: ScanArea): FindingChoice[] => [
  ...findingsOf(area),
  TOO_UNCLEAR,
];

export const warningSigns = (area: ScanArea): WarningSign[] => catalogue.areas[area].signs;
