import { create, type AxiosRequestConfig } from "axios";

/** A server's address, and the session to speak to it with. */
export interface Connection {
  apiUrl: string;
  token?: string;
}

/** `status` is 0 when no answer came. The message is fit to show an owner. */
export class ServerError extends Error {
  constructor(
    readonly status: number,
    message: string,
    readonly code?: string,
  ) {
    super(message);
  }
}

export const statusOf = (error: unknown): number | null =>
  error instanceof ServerError ? error.status : null;

export const messageOf = (error: unknown): string =>
  error instanceof ServerError ? error.message : "Something went wrong. Try again.";

const client = create({ timeout: 20_000, validateStatus: null });

export async function send<T>(
  { apiUrl, token }: Connection,
  request: AxiosRequestConfig,
): Promise<T> {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const { status, data } = await client
    .request({ baseURL: apiUrl, headers, ...request })
    .catch(() => {
      throw new ServerError(0, "Wagday can’t be reached. Check your connection and try again.");
    });
  if (status < 300) return data;
  throw new ServerError(
    status,
    data?.detail ?? "Wagday is busy. Try again in a minute.",
    data?.code,
  );
}
