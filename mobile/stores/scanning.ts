import { create, UNREADABLE_PHOTO, withSigns, type ScanResult } from "@wagday/core";
import { getNetworkStateAsync } from "expo-network";
import { messageOf, ServerError, statusOf } from "@/lib/api/http";
import { uploadPhoto } from "@/lib/api/records";
import { analyzeScan } from "@/lib/api/scans";
import { services } from "@/lib/services";
import { queuePhoto } from "@/lib/sync/photos";
import { currentAccount, useRecords } from "./records";
import { save } from "./saving";
import { unlistDraft, updateDraft, type ScanDraft } from "./scan-drafts";
import { syncNow } from "./sync";

export const SCAN_SECONDS = 30;

export interface ScanTrouble {
  kind: "offline" | "unreadable" | "failed";
  title: string;
  text: string;
}

const KEPT = "Your photo is saved as a draft.";

export const TOO_SLOW: ScanTrouble = {
  kind: "failed",
  title: "That took too long",
  text: `${KEPT} Try again in a moment.`,
};

async function troubleFrom(error: unknown, wasUploaded: boolean): Promise<ScanTrouble> {
  if (statusOf(error) === 0 && !(await getNetworkStateAsync()).isConnected) {
    return {
      kind: "offline",
      title: "Scans need a connection",
      text: `${KEPT}\nTry again when you’re back online.`,
    };
  }
  if (error instanceof ServerError && error.code === "unreadable")
    return { kind: "unreadable", title: UNREADABLE_PHOTO, text: KEPT };
  const title = wasUploaded ? "The scan didn’t finish" : "The photo didn’t upload";
  return { kind: "failed", title, text: `${messageOf(error)} ${KEPT}` };
}

/** Puts the result on the draft, or resolves to what went wrong. It never makes a second draft. */
export async function analyse(
  { id, dogId, area, file }: ScanDraft,
  signal: AbortSignal,
): Promise<ScanTrouble | null> {
  const { connection } = currentAccount();
  let url: string | null = null;
  try {
    url = await uploadPhoto(connection, await services.photoFiles.asFormPart(file), signal);
    // The dog itself may still be waiting in the outbox.
    if (useRecords.getState().unsentCount > 0) await syncNow();
    const result = await analyzeScan(connection, { dogId, area, mediaUrl: url }, signal);
    await updateDraft(id, { status: "done", result, url });
    return null;
  } catch (error) {
    if (url) await updateDraft(id, { status: "failed" });
    return troubleFrom(error, !!url);
  }
}

/** The result with the owner's warning signs in it. Those alone give one, offline too. */
export const resultOf = ({ result, area, answers }: ScanDraft): ScanResult | null =>
  withSigns(
    result,
    area,
    Object.keys(answers).filter((key) => answers[key]),
  );

/** The scan takes the draft's id, so saving it twice makes one. */
export async function saveScan(draft: ScanDraft): Promise<boolean> {
  const { id, dogId, area, createdAt, date, file, url } = draft;
  const scan = create("scan", dogId, id, {
    area,
    createdAt,
    date,
    status: "done",
    result: resultOf(draft),
    photoUri: null,
  });
  return (
    (await save([scan], (sql) =>
      queuePhoto(sql, { dogId, kind: "scan", recordId: id, file, url }),
    )) && unlistDraft(draft)
  );
}
