import type { ScanArea, StoreName } from "@wagday/core";
import type { Database } from "../db/connection";
import type { Subscription } from "../db/schema";

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

export interface PhotoFolder {
  write(id: string, jpeg: Buffer): Promise<void>;
  read(id: string): Promise<Buffer>;
  /** Succeeds when the file is already gone, and fails when the whole folder is. */
  remove(id: string): Promise<void>;
}

export interface Analyzer {
  /** Shown with each of its results. */
  notice?: string;
  /** Should give a `Sighting`. The caller checks, since a model can answer anything. */
  look(area: ScanArea, jpeg: Buffer, cancelled?: AbortSignal): Promise<unknown>;
}

/** A subscription as its store sees it now. */
export interface Purchase extends Pick<
  Subscription,
  "id" | "environment" | "plan" | "state" | "expiresAt"
> {
  /** The account id that the phone gave the store when buying. */
  buyerId?: string;
  /** The id of an earlier purchase that this one took over from. */
  replaces?: string;
}

/** Each method throws a `refusal` for a bad purchase. Any other error counts as an outage. */
export interface Store {
  verify(receipt: string): Promise<Purchase>;
  refresh(known: Pick<Purchase, "id" | "environment">): Promise<Purchase>;
}

/** What lets a phone open this server's https links in the app. */
export interface AppLinks {
  /** What a path is appended to, to open it in the app: `wagday://`. */
  appUrl: string;
  appleTeamId?: string;
  androidCertFingerprints: string[];
}

/** Everything outside the API's own code. An entry point builds these and hands them in. */
export interface Ports {
  db: Database;
  mailer: Mailer;
  photoFolder: PhotoFolder;
  /** Without one, scans are unavailable. */
  analyzer?: Analyzer;
  /** Purchases from a store that is left out are unavailable. */
  stores: Partial<Record<StoreName, Store>>;
  /** Without a trailing slash. */
  publicUrl: string;
  appLinks: AppLinks;
}
