import type { ComponentType } from "react";
import { type Billing } from "./billing";
import { type Notifier } from "./notifier";

export interface Keystore {
  read(): Promise<string | null>;
  write(secret: string): Promise<void>;
  clear(): Promise<void>;
}

/** Photos that the server doesn't have yet. Names are relative, as `folder/file.jpg`. */
export interface PhotoFiles {
  /** Copies a picked photo out of the cache, which the system may purge. */
  keep(sourceUri: string, name: string): Promise<void>;
  uriOf(name: string): Promise<string>;
  /** The file as this platform's FormData takes it. */
  asFormPart(name: string): Promise<Blob>;
  remove(name: string): Promise<void>;
  removeFolder(folder: string): Promise<void>;
}

/** The phone's share sheet. */
export interface Sharing {
  shareFile(name: string, mimeType: string, contents: string): Promise<void>;
  sharePdf(name: string, html: string): Promise<void>;
  shareText(message: string): Promise<void>;
  /** Removes any file that sharing left behind. */
  forget(): void;
}

export interface DateTimeInputProps {
  mode: "date" | "time";
  label: string;
  /** A `Day` or a `ClockTime`. */
  value: string;
  onChange: (value: string) => void;
}

/** Everything that differs between a phone and development. An entry point hands these in. */
export interface Services {
  apiUrl: string;
  keystore: Keystore;
  photoFiles: PhotoFiles;
  sharing: Sharing;
  billing: Billing;
  notifier: Notifier;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  /** 0 is Sunday. */
  firstWeekday(): number;
  openSettings(): void;
}

export const services = {} as Services;

export function provideServices(given: Services): void {
  Object.assign(services, given);
}
