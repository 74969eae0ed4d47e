import type { z } from "zod";
import type * as schemas from "./schemas";

type Schemas = typeof schemas.RECORD_SCHEMAS;

export type Kind = keyof Schemas;
export type Fields<K extends Kind> = z.output<Schemas[K]>;
export type Stored<K extends Kind> = Fields<K> & { id: string; dogId: string };

export type Dog = Stored<"dog">;
export type Owner = Stored<"owner">;
export type RoutineTask = Stored<"routineTask">;
export type Completion = Stored<"completion">;
export type Measurement = Stored<"measurement">;
export type CareItem = Stored<"careItem">;
export type CareLog = Stored<"careLog">;
export type Medicine = Stored<"medicine">;
export type Vaccine = Stored<"vaccine">;
export type Note = Stored<"note">;
export type Scan = Stored<"scan">;
export type ScanResult = z.output<typeof schemas.scanResult>;

export type User = z.output<typeof schemas.user>;
export type UserSettings = z.output<typeof schemas.userSettings>;
export type Entitlement = z.output<typeof schemas.entitlement>;
export type OpenInvite = z.output<typeof schemas.openInvite>;
export type NewInvite = z.output<typeof schemas.newInvite>;
export type Invitation = z.output<typeof schemas.invitation>;
export type SyncRequest = z.output<typeof schemas.syncRequest>;
export type SyncReply = z.output<typeof schemas.syncReply>;
export type DogPage = z.output<typeof schemas.dogPage>;

export type ListedKind = Exclude<Kind, "dog">;

/** A dog with its records, or with those of the days that the reader cares about. */
export type DogFile = { dog: Dog } & RecordLists;
export type RecordLists = { [K in ListedKind]: Stored<K>[] };

export const emptyFile = (dog: Dog): DogFile => ({
  dog,
  dogRevision: [],
  owner: [],
  routineTask: [],
  taskRevision: [],
  completion: [],
  skip: [],
  badge: [],
  measurement: [],
  careItem: [],
  careRevision: [],
  careLog: [],
  recap: [],
  scan: [],
  medicine: [],
  medicineRevision: [],
  dose: [],
  vaccine: [],
  note: [],
});

/** Stands in `by` when a phone sends someone else's record back to a restored server. */
export const UNKNOWN_OWNER = "unknown";
