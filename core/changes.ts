import type { Moment } from "./clock";
import type { Fields, Kind, Stored, UserSettings } from "./records";

/** One write, as the rules describe it. The outbox gives it an id and the server an order. */
export interface Change {
  op: "create" | "edit" | "delete";
  kind: Kind | "user";
  dogId?: string;
  recordId: string;
  fields: object;
}

/** What a rule needs from outside in order to record something that an owner did. */
export interface Act extends Moment {
  newId: () => string;
}

export const create = <K extends Kind>(
  kind: K,
  dogId: string,
  recordId: string,
  fields: Fields<K>,
): Change => ({ op: "create", kind, dogId, recordId, fields });

export function changedFields<T extends object>(before: T, after: Partial<T>): Partial<T> {
  const differs = ([name, value]: [string, unknown]): boolean =>
    JSON.stringify(value) !== JSON.stringify(before[name as keyof T]);
  return Object.fromEntries(Object.entries(after).filter(differs)) as Partial<T>;
}

/** Carries only what differs, so that two phones can change different fields of one record. */
export function edit<K extends Kind>(
  kind: K,
  record: Stored<K>,
  wanted: Partial<Fields<K>>,
): Change[] {
  const fields = changedFields<Fields<K>>(record, wanted);
  if (Object.keys(fields).length === 0) return [];
  return [{ op: "edit", kind, dogId: record.dogId, recordId: record.id, fields }];
}

export const remove = (kind: Kind, record: { id: string; dogId: string }): Change => ({
  op: "delete",
  kind,
  dogId: record.dogId,
  recordId: record.id,
  fields: {},
});

export const editSettings = (userId: string, fields: Partial<UserSettings>): Change => ({
  op: "edit",
  kind: "user",
  recordId: userId,
  fields,
});

/** Takes back the records that `changes` created, and nobody else's. */
export const takeBack = (changes: Change[]): Change[] =>
  changes
    .filter((change) => change.op === "create")
    .map((change) => ({ ...change, op: "delete", fields: {} }));
