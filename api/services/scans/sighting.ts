import { findingChoices, UNREADABLE_PHOTO, type ScanArea, type Sighting } from "@wagday/core";
import { z } from "zod";
import { Problem } from "../problem";

/** `why` is for the operator's log. It never quotes the answer, which describes an owner's photo. */
export const unreadable = (why: string): Problem =>
  new Problem(502, UNREADABLE_PHOTO, { code: "unreadable", cause: new Error(why) });

/** Closed: there is nowhere in it for a model to put words of its own. */
export const sightingSchema = (area: ScanArea): z.ZodType<Sighting> =>
  z.strictObject({
    areaVisible: z.boolean(),
    findings: z.array(z.enum(findingChoices(area).map(({ key }) => key))),
  });

export function checkSighting(area: ScanArea, answer: unknown): Sighting {
  const result = sightingSchema(area).safeParse(answer);
  if (!result.success) throw unreadable("The model's answer does not fit the schema.");
  return result.data;
}
