import { randomUUID } from "node:crypto";
import { afterAll, afterEach, beforeAll, vi } from "vitest";
import { startSession } from "../../api/services/sign-in";
import { startStack } from "../../dev/tools/stack";
import { DOG_DETAILS } from "./dogs";
import { photo } from "./photos";

export const newEmail = () => `${randomUUID()}@example.com`;

/** The real API on a throwaway database, for the tests of one file. */
export function runningStack() {
  const stack = {};
  beforeAll(async () => void Object.assign(stack, await startStack()));
  afterEach(() => vi.useRealTimers());
  afterAll(() => stack.close());
  return stack;
}

/** Moves the server's clock on. */
export function later(ms) {
  vi.useFakeTimers({ toFake: ["Date"], now: Date.now() + ms, shouldAdvanceTime: true });
}

export const change = (op, kind, dogId, recordId, fields = {}) => ({
  id: randomUUID(),
  op,
  kind,
  dogId,
  recordId,
  fields,
});

export const createDog = (fields = {}, id = randomUUID()) =>
  change("create", "dog", id, id, { ...DOG_DETAILS, ...fields });

export const editDog = (dogId, fields) => change("edit", "dog", dogId, dogId, fields);

export const createTick = (dogId, fields = {}) =>
  change("create", "completion", dogId, randomUUID(), {
    taskId: "breakfast",
    date: "2027-01-05",
    ...fields,
  });

/** Calls the API at `url` over HTTP, as the holder of `token`. */
export function client(url, token) {
  async function call(method, path, body, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(new URL(path, url), {
      method,
      body: isJson && typeof body !== "string" ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
        ...headers,
      },
    });
    const bytes = Buffer.from(await response.arrayBuffer());
    const type = response.headers.get("content-type") ?? "";
    return {
      status: response.status,
      headers: response.headers,
      type,
      bytes,
      body: type.includes("json") ? JSON.parse(bytes) : String(bytes),
    };
  }

  const sync = async (changes = [], cursors = {}) =>
    (await call("POST", "/sync", { cursors, changes })).body;

  function upload(bytes) {
    const form = new FormData();
    form.append("file", new Blob([bytes], { type: "image/jpeg" }));
    return call("POST", "/media", form);
  }

  return {
    call,
    sync,
    upload,
    uploadPhoto: async (options) => (await upload(await photo(options).toBuffer())).body.url,
    refusals: async (...changes) => (await sync(changes)).refused.map(({ reason }) => reason),
    async addDog(fields) {
      const creation = createDog(fields);
      await sync([creation]);
      return creation.dogId;
    },
    /** A dog's live records of one kind, from the first page. */
    async records(dogId, kind) {
      const page = (await sync()).dogs.find(({ id }) => id === dogId);
      return page.records
        .filter((record) => record.kind === kind && !record.deleted)
        .map(({ id, fields }) => ({ id, ...fields }));
    },
  };
}

export async function signedIn(stack, email = newEmail()) {
  const { sessionToken: token, user } = await startSession(stack.ports.db, email);
  return { ...client(stack.url, token), token, user };
}
