import { expect, test } from "vitest";
import { client, later, newEmail, runningStack, signedIn } from "../../test/support/api";

const stack = runningStack();
const call = (...request) => client(stack.url).call(...request);
const askForLink = (email) => call("POST", "/auth/link", { email });
const verify = (proof) => call("POST", "/auth/verify", proof);

async function mailed(email = newEmail()) {
  expect((await askForLink(email)).status).toBe(202);
  const [mail] = stack.inbox.mails;
  return { ...mail, email, token: new URL(mail.link).searchParams.get("token") };
}

test("the mail holds a web link and a code, and a scanner fetching the link uses nothing up", async () => {
  const { link, code, html, token, email } = await mailed();
  expect(link).toBe(`${stack.url}/sign-in?token=${token}`);
  expect(html).toContain(`href="${link}"`);
  expect(html).toContain(code);
  expect(html).not.toContain("wagday://");
  expect((await call("GET", link)).body).toContain("Open Wagday");
  expect((await verify({ token })).body).toMatchObject({
    sessionToken: expect.any(String),
    user: { email, units: "kg" },
  });
});

test("a link works once, even when raced, and takes its code with it", async () => {
  const { token, email, code } = await mailed();
  const replies = await Promise.all([1, 2, 3].map(() => verify({ token })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 410, 410]);
  expect(await verify({ email, code })).toMatchObject({
    status: 410,
    type: expect.stringContaining("application/problem+json"),
    body: { detail: "Link expired" },
  });
});

test.each([
  [14.9, 200],
  [15.1, 410],
])("after %d minutes a link gives %d", async (minutes, status) => {
  const { token } = await mailed();
  later(minutes * 60_000);
  expect((await verify({ token })).status).toBe(status);
});

test.each([
  [4, 200],
  [5, 410],
])("after %d wrong tries the right code gives %d", async (tries, status) => {
  const { email, code } = await mailed();
  for (let count = 0; count < tries; count += 1) await verify({ email, code: "000000" });
  expect((await verify({ email, code: ` ${code.toLowerCase()} ` })).status).toBe(status);
});

test("someone else's wrong guesses don't spoil the link", async () => {
  const { email, token } = await mailed();
  for (let count = 0; count < 6; count += 1) await verify({ email, code: "000000" });
  expect((await verify({ token })).status).toBe(200);
});

test("an address is one account whatever its case and spaces", async () => {
  const first = await verify({ token: (await mailed("Owner@Example.com ")).token });
  const second = await verify({ token: (await mailed("owner@example.com")).token });
  expect(second.body.user).toEqual(first.body.user);
});

test("an address gets 5 links an hour", async () => {
  const email = newEmail();
  for (let count = 0; count < 5; count += 1) await mailed(email);
  const sixth = await askForLink(email.toUpperCase());
  expect(sixth.status).toBe(429);
  expect(Number(sixth.headers.get("retry-after"))).toBeGreaterThan(3000);
  later(3_601_000);
  await mailed(email);
});

test("signing out ends that session and no other", async () => {
  const first = await signedIn(stack);
  const second = await signedIn(stack, first.user.email);
  expect((await first.call("DELETE", "/auth/session")).status).toBe(204);
  expect((await first.sync()).status).toBe(401);
  expect((await second.sync()).dogs).toEqual([]);
});

test("tokens and codes are stored only as hashes", async () => {
  const [owner, { token, code }] = [await signedIn(stack), await mailed()];
  const { rows } = await stack.ports.db.execute(
    "select s::text from sessions s union all select p::text from email_proofs p",
  );
  for (const secret of [owner.token, token, code])
    expect(JSON.stringify(rows)).not.toContain(secret);
});

test("the landing page keeps a token as text, and the app-link files are JSON", async () => {
  expect((await call("GET", '/sign-in?token="><script>')).body).not.toContain("<script>");
  expect(
    (await call("GET", "/.well-known/apple-app-site-association")).body.applinks.details[0]
      .components,
  ).toContainEqual({ "/": "/sign-in" });
  expect((await call("GET", "/.well-known/assetlinks.json")).body[0].target.package_name).toBe(
    "app.wagday",
  );
});
