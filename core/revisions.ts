import { byDate, type Day } from "./days";

/**
 * A change made today never alters an earlier day. So an edit leaves a revision: the values as
 * they were, dated with the day they stopped applying. This finds the one that covers `day`, and
 * gives nothing when the record's present values already applied then.
 */
export const revisionOn = <R extends { date: Day }>(revisions: R[], day: Day): R | undefined =>
  revisions.filter((revision) => revision.date > day).sort(byDate)[0];

/** Derived, so that a second edit on the same day keeps the first one's revision. */
export const revisionId = (recordId: string, day: Day): string => `${recordId}@${day}`;
