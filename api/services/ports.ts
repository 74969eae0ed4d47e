import type { ScanArea } from "@wagday/core";
import type { Database } from "../db/connection";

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
  /** Without a trailing slash. */
  publicUrl: string;
  appLinks: AppLinks;
}
