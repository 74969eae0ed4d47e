import type { SyncReply, SyncRequest } from "@wagday/core";
import { send, type Connection } from "./http";

export const postSync = (to: Connection, request: SyncRequest): Promise<SyncReply> =>
  send(to, { method: "POST", url: "/sync", data: request, timeout: 60_000 });

export async function uploadPhoto(
  to: Connection,
  file: Blob,
  signal?: AbortSignal,
): Promise<string> {
  const data = new FormData();
  data.append("file", file);
  const request = { method: "POST", url: "/media", data, signal, timeout: 120_000 };
  return (await send<{ url: string }>(to, request)).url;
}

/** Only the id is taken from a stored address, so the token never goes to any other host. */
export const photoSource = (
  { apiUrl, token }: Connection,
  url: string,
  size: "full" | "thumbnail",
): { uri: string; headers: Record<string, string> } => ({
  uri: `${apiUrl}/media/${url.split("/").at(-1)}?size=${size}`,
  headers: { Authorization: `Bearer ${token}` },
});
