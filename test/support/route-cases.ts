import { client, signedIn } from "./api";
import { photo } from "./photos";
import { VALID_FIELDS } from "./valid-fields";

const JPEG = await photo({ width: 64, height: 48 }).toBuffer();
const { area, result } = VALID_FIELDS.scan;

/** An owner with a dog, its photo, a partner who shares it, and an invite that is still open. */
export async function household(stack, dogName = "Maple") {
  const [owner, partner] = [await signedIn(stack), await signedIn(stack)];
  const photoUri = (await owner.upload(JPEG)).body.url;
  const dogId = await owner.addDog({ name: dogName, photoUri });
  const invite = async () => (await owner.call("POST", "/invites", { dogIds: [dogId] })).body;
  await partner.call("POST", "/invites/accept", await invite());
  const places = await owner.records(dogId, "owner");
  const { email } = owner.user;

  async function mailedCode(route, request) {
    await send(client(stack.url), route, request);
    return stack.inbox.mails.find(({ to }) => to === email).code;
  }
  return {
    ...owner,
    email,
    dogId,
    dogName,
    photoUri,
    photoId: photoUri.split("/").at(-1),
    partnerPlace: places.find(({ userId }) => userId === partner.user.id).id,
    invite: await invite(),
    signInCode: () => mailedCode("POST /auth/link", { json: { email } }),
    deletionCode: () => mailedCode("POST /delete-account", { form: { email } }),
  };
}

const PUBLIC = { open: true };
const BY_INVITE = {
  forGuest: true,
  refusal: 404,
  request: (home, sender) => ({ json: { code: home.invite[sender === home ? "code" : "id"] } }),
};

/**
 * How each route is called about `home`.
 * - `request(home, sender)`: its parts. Ids are `home`'s; codes are only those that `sender` holds.
 * - `open`: it needs no session.
 * - `refusal`: what anyone else gets. Without one, they get their own answer, or a public one.
 * - `forGuest`: it is meant for someone whom `home` has given a code.
 */
export const ROUTE_CASES = {
  "GET /health": PUBLIC,
  "GET /openapi.json": PUBLIC,
  "GET /terms": PUBLIC,
  "GET /privacy": PUBLIC,
  "GET /delete-account": PUBLIC,
  "GET /.well-known/apple-app-site-association": PUBLIC,
  "GET /.well-known/assetlinks.json": PUBLIC,
  "GET /sign-in": { open: true, request: () => ({ query: { token: "mailed" } }) },
  "GET /invite": { open: true, request: ({ invite }) => ({ query: { code: invite.code } }) },
  "POST /auth/link": { open: true, request: ({ email }) => ({ json: { email } }) },
  "POST /auth/verify": {
    open: true,
    refusal: 410,
    request: async ({ email }, sender) => ({ json: { email, code: await sender.signInCode() } }),
  },
  "POST /delete-account": { open: true, request: ({ email }) => ({ form: { email } }) },
  "POST /delete-account/confirm": {
    open: true,
    refusal: 410,
    request: async ({ email }, sender) => ({ form: { email, code: await sender.deletionCode() } }),
  },
  "DELETE /auth/session": {},
  "DELETE /account": {},
  "GET /entitlement": {},
  "POST /billing/verify": {
    refusal: 409,
    request: ({ user }) => ({ json: { store: "apple", receipt: `stand-in:annual:${user.id}` } }),
  },
  "GET /invites": {},
  "POST /invites": { refusal: 404, request: ({ dogId }) => ({ json: { dogIds: [dogId] } }) },
  "DELETE /invites/{id}": {
    refusal: 404,
    request: ({ invite }) => ({ params: { id: invite.id } }),
  },
  "POST /invites/preview": BY_INVITE,
  "POST /invites/accept": BY_INVITE,
  "DELETE /dogs/{dogId}/owners/{ownerId}": {
    refusal: 404,
    request: ({ dogId, partnerPlace }) => ({ params: { dogId, ownerId: partnerPlace } }),
  },
  "POST /media": { request: () => ({ file: JPEG }) },
  "GET /media/{id}": {
    refusal: 404,
    request: ({ photoId }) => ({ params: { id: photoId }, query: { size: "thumbnail" } }),
  },
  "POST /scans/analyze": {
    refusal: 404,
    request: ({ dogId }, sender) => ({ json: { dogId, area, mediaUrl: sender.photoUri } }),
  },
  "POST /scans/report": {
    refusal: 404,
    request: ({ dogId }) => ({ json: { dogId, area, result, reason: "It’s red." } }),
  },
  "POST /sync": { request: ({ dogId }) => ({ json: { cursors: { [dogId]: 0 }, changes: [] } }) },
};

export const requestFor = async (route, home, sender = home) =>
  (await ROUTE_CASES[route].request?.(home, sender)) ?? {};

export function addressOf(route, { params, query }) {
  const [method, pattern] = route.split(" ");
  const path = pattern.replace(/{(\w+)}/g, (_, name) => params[name]);
  return { method, url: query ? `${path}?${new URLSearchParams(query)}` : path };
}

export function send(caller, route, request) {
  const { method, url } = addressOf(route, request);
  const { json, form, file } = request;
  if (file) return caller.upload(file);
  if (!form) return caller.call(method, url, json);
  return caller.call(method, url, String(new URLSearchParams(form)), {
    "content-type": "application/x-www-form-urlencoded",
  });
}
