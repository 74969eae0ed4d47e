import { z } from "zod";
import { SCAN_AREAS, URGENCIES } from "../vocabulary";
import { day, instant, orNull, photoUri, text } from "./fields";

const sentences = z.array(text(400)).max(40);

export const scanResult = z.object({
  observations: sentences,
  causes: sentences,
  homeCare: sentences,
  vetIf: sentences,
  /** Null when the photo couldn't be judged, and no warning sign set one. */
  urgency: z.enum(URGENCIES).nullable(),
  /** False when the area isn't in the photo, or can't be made out: a retake is offered. */
  areaVisible: z.boolean().default(true),
  /** Past the three urgencies: call a vet now. */
  emergency: z.boolean().default(false),
  /** What the analyzer says about all of its results, if anything. */
  notice: orNull(text(400)),
});

export const scan = z.object({
  area: z.enum(SCAN_AREAS),
  photoUri,
  status: z.enum(["draft", "analyzing", "done", "failed"]),
  result: orNull(scanResult),
  createdAt: instant,
  date: day,
});
