import type { Change, Kind, SyncRequest, UserSettings } from "@wagday/core";
import { RECORD_SCHEMAS, recordId, userSettings, uuid } from "@wagday/core/schemas";
import { z } from "zod";
import type { RecordKey } from "../../db/write-records";
import { Problem } from "../problem";
import { instantNow } from "../time";
import { checkSense } from "./check-sense";

type Values = Record<string, unknown>;
export type Envelope = SyncRequest["changes"][number];

export interface RecordChange {
  op: Change["op"];
  key: RecordKey;
  fields: Values;
}

const anObject = z.record(z.string(), z.unknown()).nullish();

function parse<T>(schema: z.ZodType<T>, value: unknown, name?: string): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const { path, message } = result.error.issues[0]!;
  throw new Problem(422, `${message} (${name ?? path.join(".")})`);
}

/** Checks only the fields that were sent, so that no default overwrites a stored value. */
const parseEdit = (schema: z.ZodObject, sent: Values): Values =>
  Object.fromEntries(
    Object.entries(schema.shape)
      .filter(([name]) => sent[name] !== undefined)
      .map(([name, field]) => [name, parse(field, sent[name], name)]),
  );

/** The dates that a phone may leave to the server, which has only UTC to go by. */
function withDates(kind: Kind, sent: Values): Values {
  const createdAt = instantNow();
  const happenedAt = sent.doneAt ?? sent.createdAt ?? createdAt;
  const takesDay = (kind === "careLog" || kind === "scan") && typeof happenedAt === "string";
  return {
    createdAt,
    addedOn: createdAt.slice(0, 10),
    date: takesDay ? happenedAt.slice(0, 10) : undefined,
    ...sent,
  };
}

const isWritable = (kind: string): kind is Kind =>
  Object.hasOwn(RECORD_SCHEMAS, kind) && kind !== "owner";

export function checkSettings({ op, fields }: Envelope): Partial<UserSettings> {
  if (op !== "edit") throw new Problem(422, "Settings can only be edited.");
  const settings = parseEdit(userSettings, parse(anObject, fields, "fields") ?? {});
  if (Object.keys(settings).length === 0) throw new Problem(422, "No such setting can be changed.");
  return settings;
}

export function checkChange(change: Envelope): RecordChange {
  const { op, kind } = change;
  if (!isWritable(kind)) throw new Problem(422, "That kind of record can’t be changed.");
  const dogId = parse(uuid, change.dogId, "dogId");
  const id = parse(kind === "dog" ? uuid : recordId, change.recordId, "recordId");
  if (kind === "dog" && id !== dogId) throw new Problem(422, "A dog’s recordId is its dogId.");

  const key = { kind, dogId, id };
  if (op === "delete") return { op, key, fields: {} };
  const sent = parse(anObject, change.fields, "fields") ?? {};
  const schema = RECORD_SCHEMAS[kind];
  const fields =
    op === "create" ? parse<Values>(schema, withDates(kind, sent)) : parseEdit(schema, sent);
  checkSense(kind, fields);
  return { op, key, fields };
}
