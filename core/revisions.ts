import { changedFields, create, type Change } from "./changes";
import { byDate, type Day } from "./days";
import type { Fields, Kind } from "./records";

/**
 * A change made today never alters an earlier day. So an edit to any field of `before` leaves a
 * revision: those values as they were, dated with the day on which they stopped applying. Its id
 * is derived, so that a second edit on the same day keeps the first one's.
 */
export function revise<
  K extends Extract<Kind, `${string}Revision`>,
  R extends { id: string; dogId: string },
>(kind: K, record: R, wanted: NoInfer<Partial<R>>, before: Fields<K> & { date: Day }): Change[] {
  const altersHistory = Object.keys(changedFields(record, wanted)).some((name) => name in before);
  return altersHistory ? [create(kind, record.dogId, `${record.id}@${before.date}`, before)] : [];
}

/** The revision that covers `day`, or nothing when the record's present values applied then. */
export const revisionOn = <R extends { date: Day }>(revisions: R[], day: Day): R | undefined =>
  revisions.filter((revision) => revision.date > day).sort(byDate)[0];
