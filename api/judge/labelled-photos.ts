import { SCAN_AREAS, URGENCIES, type ScanArea } from "@wagday/core";
import { readdir } from "node:fs/promises";
import { join, relative, sep } from "node:path";

export const LABELS = ["retake", ...URGENCIES] as const;
export type Label = (typeof LABELS)[number];

export interface LabelledPhoto {
  /** Within the folder. */
  path: string;
  area: ScanArea;
  label: Label;
}

export interface PhotoSet {
  photos: LabelledPhoto[];
  /** Files outside the layout. A misspelt folder must not quietly leave its cases out. */
  unlabelled: string[];
}

const asKey = (name: string): string =>
  name
    .trim()
    .toLowerCase()
    .replace(/[\s_-]+/g, "_");

/** Reads the layout `<area>/<label>/photo.jpg`. */
export async function findPhotos(folder: string): Promise<PhotoSet> {
  const paths = (await readdir(folder, { recursive: true, withFileTypes: true }))
    .filter((entry) => !entry.isDirectory())
    .map(({ parentPath, name }) => relative(folder, join(parentPath, name)))
    .filter((path) => !path.split(sep).some((name) => name.startsWith(".")));

  const found: PhotoSet = { photos: [], unlabelled: [] };
  for (const path of paths.sort()) {
    const [first, second] = path.split(sep).slice(0, -1).map(asKey);
    const area = SCAN_AREAS.find((each) => each === first);
    const label = LABELS.find((each) => each === second);
    if (area && label) found.photos.push({ path, area, label });
    else found.unlabelled.push(path);
  }
  return found;
}
