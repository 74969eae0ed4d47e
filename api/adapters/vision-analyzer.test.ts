import { composeResult, findingChoices, UNREADABLE_PHOTO } from "@wagday/core";
import { afterEach, expect, onTestFinished, test, vi } from "vitest";
import { says, startModelServer } from "../../dev/api/model-server";
import { photo } from "../../test/support/photos";
import { examinePhoto } from "../services/scans/analyze";
import { readVisionSettings } from "../settings";
import { configuredAnalyzer, visionAnalyzer } from "./vision-analyzer";

const jpeg = await photo().toBuffer();
const RED_EAR = { areaVisible: true, findings: ["redness"] };
const PROSE = "This is otitis. Give 50 mg of amoxicillin twice a day.";
const JSON_TYPE = { "content-type": "application/json" };
const silence = () => {};
const eventually = (check) => vi.waitFor(check, 20_000);

async function model(answer, options = {}) {
  const server = await startModelServer(answer);
  onTestFinished(server.close);
  const analyzer = visionAnalyzer({ url: server.url, model: "tiny", concurrency: 2, ...options });
  return {
    calls: server.calls,
    scan: () => examinePhoto(analyzer, "ears", { jpeg }).catch((problem) => problem),
    look: (signal) => analyzer.look("ears", jpeg, signal).catch(({ status }) => status),
  };
}

afterEach(() => vi.unstubAllEnvs());

test("a good answer becomes the catalogue's words", async () => {
  const { scan, calls } = await model(says(RED_EAR), { apiKey: "ours" });
  expect(await scan()).toEqual(composeResult("ears", RED_EAR));

  const [{ path, headers, body }] = calls;
  const keys = findingChoices("ears").map(({ key }) => key);
  const schema = {
    additionalProperties: false,
    properties: { findings: { items: { enum: keys } } },
  };
  expect([path, headers.authorization]).toEqual(["/v1/chat/completions", "Bearer ours"]);
  expect(body).toMatchObject({
    model: "tiny",
    max_tokens: expect.any(Number),
    reasoning_effort: "none",
    chat_template_kwargs: { enable_thinking: false },
    response_format: { type: "json_schema", json_schema: { strict: true, schema } },
  });
  const [image, prompt] = body.messages[0].content;
  expect(image.image_url.url).toBe(`data:image/jpeg;base64,${jpeg.toString("base64")}`);
  for (const word of ["areaVisible", "findings", ...keys]) expect(prompt.text).toContain(word);
});

test.each([
  ["truncated", says('{"areaVisible":true,"findings":["red', "length")],
  ["valid but unfinished", says(RED_EAR, "length")],
  ["medical prose", says(PROSE)],
  ["prose as a finding", says({ ...RED_EAR, findings: [PROSE] })],
  ["prose in a field of its own", says({ ...RED_EAR, observations: [PROSE] })],
  ["another area's finding", says({ ...RED_EAR, findings: ["long_nails"] })],
  ["missing a field", says({ areaVisible: true })],
  ["empty", says("")],
  ["a web page", (response) => response.end("<h1>Welcome</h1>")],
  ["half an envelope", (response) => response.writeHead(200, JSON_TYPE).end('{"choices":[')],
])("an answer that is %s is unreadable", async (_, answer) => {
  expect(await (await model(answer)).scan()).toMatchObject({
    status: 502,
    message: UNREADABLE_PHOTO,
    options: { code: "unreadable" },
  });
});

test.each([
  ["fails", (response) => response.writeHead(500).end()],
  ["is overloaded", (response) => response.writeHead(429).end()],
  ["hangs up", (response) => response.destroy()],
])("a model that %s is an outage, and is not asked again", async (_, answer) => {
  const { look, calls } = await model(answer);
  expect([await look(), calls.length]).toEqual([503, 1]);
});

test.each([
  ["never starts", silence],
  ["stalls halfway", (response) => response.writeHead(200, JSON_TYPE).write("{")],
])("an answer that %s meets the deadline", async (_, answer) => {
  expect(await (await model(answer, { deadlineMs: 300 })).look()).toBe(504);
});

test("time in the queue counts towards the deadline", async () => {
  const slowly = (response) => setTimeout(says(RED_EAR), 400, response);
  const { look } = await model(slowly, { concurrency: 1, deadlineMs: 1000 });
  expect((await Promise.all([look(), look(), look()])).at(-1)).toBe(504);
});

test("calls take turns, and a full queue turns the next away at once", async () => {
  let [open, mostOpen] = [0, 0];
  const { look } = await model((response) => {
    mostOpen = Math.max(mostOpen, ++open);
    setTimeout(() => {
      open--;
      says(RED_EAR)(response);
    }, 20);
  });
  const answers = await Promise.all(Array.from({ length: 23 }, () => look()));
  expect(answers).toEqual([...Array(22).fill(RED_EAR), 503]);
  expect(mostOpen).toBeLessThanOrEqual(2);
});

test("cancelling hangs up on the model, and lets the next scan in", async () => {
  const { look, calls } = await model(silence, { concurrency: 1 });
  const cancel = new AbortController();
  const [, next] = [look(cancel.signal), look()];
  await eventually(() => expect(calls).toHaveLength(1));
  cancel.abort();
  await eventually(() =>
    expect(calls.map(({ response }) => response.closed)).toEqual([true, false]),
  );
  says(RED_EAR)(calls[1].response);
  expect(await next).toEqual(RED_EAR);
});

test("OPENAI_* variables have no effect", async () => {
  const other = await startModelServer(says(RED_EAR));
  onTestFinished(other.close);
  vi.stubEnv("OPENAI_BASE_URL", other.url);
  vi.stubEnv("OPENAI_CUSTOM_HEADERS", "x-token: theirs");
  for (const name of ["API_KEY", "ADMIN_KEY", "ORG_ID", "PROJECT_ID"]) {
    vi.stubEnv(`OPENAI_${name}`, "theirs");
  }
  const { look, calls } = await model(says(RED_EAR));
  await look();
  expect(JSON.stringify(calls[0].headers)).not.toMatch(/theirs|authorization/);
  expect(other.calls).toEqual([]);
});

test("there is no analyzer until VISION_URL is set", () => {
  expect(configuredAnalyzer(readVisionSettings({ VISION_URL: " " }))).toBeUndefined();
});
