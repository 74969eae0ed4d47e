import type { DogPage, SyncReply, SyncRequest } from "@wagday/core";
import { isMissingParent, type Queries } from "../../db/connection";
import { PAGE_SIZE, readRecords, type VersionedRecord } from "../../db/read-records";
import { removeReleasedPhotos } from "../photos";
import type { Ports } from "../ports";
import { Problem } from "../problem";
import { loadCaller, type Caller } from "../sessions";
import { applyChange } from "./apply-change";

/** Once a reply holds a page's worth, further dogs wait for the next request. */
async function readPages(
  db: Queries,
  caller: Caller,
  { cursors, changes }: SyncRequest,
  created: VersionedRecord | void,
): Promise<DogPage[]> {
  const pages: DogPage[] = [];
  let room = PAGE_SIZE;
  for (const { id, counter } of caller.dogs) {
    const cursor = Math.min(cursors[id] ?? 0, counter);
    const hasNews = cursor < counter || changes.some(({ dogId }) => dogId === id);
    const isRead = hasNews && room > 0;
    // The usual sync is one tick from a phone that is up to date, and its news is that tick alone.
    const isAllTheNews =
      changes.length === 1 && changes[0]!.dogId === id && created?.version === cursor + 1;
    const records = !isRead ? [] : isAllTheNews ? [created] : await readRecords(db, id, cursor);
    const version = records.at(-1)?.version ?? cursor;
    room -= records.length;
    const more = isRead ? records.length === PAGE_SIZE : hasNews;
    pages.push({ id, version, more, records: records.map(({ version: _, ...record }) => record) });
  }
  return pages;
}

export async function sync(ports: Ports, before: Caller, request: SyncRequest): Promise<SyncReply> {
  const { db } = ports;
  const refused: SyncReply["refused"] = [];
  let created: VersionedRecord | void = undefined;
  for (const change of request.changes) {
    try {
      created = await applyChange(db, before.user.id, change);
    } catch (error) {
      // If the account was deleted under this sync, this throws the 410 that says so.
      if (isMissingParent(error)) await loadCaller(db, before.tokenHash);
      if (!(error instanceof Problem)) throw error;
      refused.push({ id: change.id, reason: error.message });
    }
  }
  if (request.changes.some(({ op }) => op !== "create")) await removeReleasedPhotos(ports);

  const altersCaller =
    refused.length > 0 || request.changes.some(({ kind }) => kind === "dog" || kind === "user");
  const caller = altersCaller ? await loadCaller(db, before.tokenHash) : before;
  const { epoch, user, entitlement } = caller;
  return { epoch, user, entitlement, refused, dogs: await readPages(db, caller, request, created) };
}
