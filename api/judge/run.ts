import { SCAN_AREAS } from "@wagday/core";
import { resolve } from "node:path";
import { configuredAnalyzer } from "../adapters/vision-analyzer";
import { readVisionSettings } from "../settings";
import { findPhotos, LABELS } from "./labelled-photos";
import { describeVerdict, judgePhoto, summarise, type Verdict } from "./verdicts";

const USAGE = `Usage: npm run judge-model -- <folder>
Photos go in <folder>/<area>/<label>/.
  Areas:  ${SCAN_AREAS.join(", ")}
  Labels: ${LABELS.join(", ")}`;

function stop(message: string): never {
  console.error(message);
  process.exit(1);
}

// npm runs scripts from the project's root, and keeps the caller's folder in INIT_CWD.
const folder = resolve(process.env.INIT_CWD ?? "", process.argv[2] ?? stop(USAGE));
const analyzer =
  configuredAnalyzer(readVisionSettings(process.env)) ??
  stop("Set VISION_URL to the address of the model to judge.");

const { photos, unlabelled } = await findPhotos(folder).catch(() =>
  stop(`Can't read the folder ${folder}.\n${USAGE}`),
);
for (const path of unlabelled) console.warn(`Skipped ${path}: not under <area>/<label>/.`);
if (photos.length === 0) stop(`There are no labelled photos in ${folder}.\n${USAGE}`);

// One at a time, so that no photo spends its deadline in the queue.
const verdicts: Verdict[] = [];
for (const photo of photos) {
  const verdict = await judgePhoto(analyzer, folder, photo);
  verdicts.push(verdict);
  console.log(describeVerdict(verdict));
}
console.log(`\n${summarise(verdicts)}`);
if (verdicts.every(({ answer }) => answer === null)) stop("No photo got a result.");
