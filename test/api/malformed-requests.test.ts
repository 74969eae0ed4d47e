import { LIMITS } from "@wagday/core";
import fc from "fast-check";
import { connect } from "node:net";
import { text } from "node:stream/consumers";
import { beforeAll, describe, expect, test } from "vitest";
import { rateLimits } from "../../api/db/schema";
import { client, runningStack, signedIn } from "../support/api";
import {
  anyJson,
  anyText,
  ODD_JSON,
  ODD_TEXTS,
  pathsIn,
  valueAt,
  withOdd,
} from "../support/odd-values";
import { photo } from "../support/photos";
import { problem } from "../support/problems";
import { addressOf, household, requestFor } from "../support/route-cases";
import { shippedRoutes } from "../support/shipped-routes";

const JSON_TYPE = "application/json";
const FORM_TYPE = "application/x-www-form-urlencoded";
const MULTIPART_TYPE = "multipart/form-data; boundary=edge";
const TYPES = [
  JSON_TYPE,
  FORM_TYPE,
  MULTIPART_TYPE,
  "multipart/form-data",
  "text/plain",
  ";",
  "a/b",
];

const escaped = (value) => encodeURIComponent(value.toWellFormed());
const ODD_ESCAPES = [...ODD_TEXTS.map(escaped), "%", "%zz", "%ED%A0%80", "%C0%AF", "..%2F..%2Fx"];

const { documented } = await shippedRoutes();
const stack = runningStack();

/** Tries each of `odd`, and then some of `arbitrary`. */
const forAll = (odd, arbitrary, check) =>
  fc.assert(fc.asyncProperty(arbitrary, check), {
    examples: odd.map((value) => [value]),
    numRuns: odd.length + 10,
    endOnFailure: true,
  });

/** Not over a socket, where a refusal races the rest of a large body. */
async function inject({ token }, address, type, payload) {
  const headers = { authorization: `Bearer ${token}`, ...(type && { "content-type": type }) };
  const reply = await stack.api.inject({ ...address, headers, payload });
  if (reply.statusCode === 429) {
    // It would hide what the route makes of this input.
    await stack.ports.db.delete(rateLimits);
    return inject({ token }, address, type, payload);
  }
  const replyType = reply.headers["content-type"] ?? "";
  const body = replyType.includes("json") ? reply.json() : reply.body;
  return { status: reply.statusCode, type: replyType, body };
}

describe.each(Object.entries(documented))("%s", (route, { parameters = [], requestBody }) => {
  const takes = (type) => type in (requestBody?.content ?? {});
  const namesIn = (place) => parameters.filter((each) => each.in === place).map(({ name }) => name);
  let owner, valid, address;

  beforeAll(async () => {
    owner = await household(stack);
    valid = await requestFor(route, owner);
    address = addressOf(route, valid);
  });

  function expectRefusal(reply) {
    expect(String(reply.status)).toMatch(/^4/);
    expect(reply.status).not.toBe(401);
    if (takes(FORM_TYPE)) expect(reply.body).toContain("<form");
    else expect(reply).toMatchObject(problem(reply.status));
  }

  /** For input that is odd, but may still be valid. */
  function expectCalm(reply) {
    if (reply.status >= 400) expectRefusal(reply);
    if (reply.type.includes("html")) expect(reply.body).not.toContain("<script>");
  }

  test("an oversized address is refused", async () => {
    const url = `${address.url}?${"x".repeat(20_000)}`;
    expect(await owner.call(address.method, url)).toMatchObject(problem(431));
  });

  test.each(namesIn("path"))("a malformed %s in the path is refused", (name) =>
    forAll(ODD_ESCAPES, anyText.map(escaped), async (odd) => {
      const params = { ...valid.params, [name]: odd };
      expectRefusal(await inject(owner, addressOf(route, { params })));
    }),
  );

  test.each(namesIn("query"))(
    "a long or doubled %s is refused, and none breaks it",
    async (name) => {
      const { method, url } = addressOf(route, { params: valid.params });
      const ask = (value) => inject(owner, { method, url: `${url}?${name}=${value}` });
      for (const wrong of ["x".repeat(201), `a&${name}=b`]) expectRefusal(await ask(wrong));
      await forAll(ODD_ESCAPES, anyText.map(escaped), async (odd) => expectCalm(await ask(odd)));
    },
  );

  if (route.startsWith("GET")) return;

  test("noise and oversized bodies are refused, whatever type they claim", async () => {
    const noise = fc.uint8Array().map((bytes) => Buffer.from([0xff, ...bytes]));
    const odd = ["{", '{"a":1}}', JSON.stringify("x".repeat(LIMITS.photoBytes))];
    for (const type of [...TYPES, undefined]) {
      await forAll(odd, noise, async (body) =>
        expectRefusal(await inject(owner, address, type, body)),
      );
    }
  });

  if (takes(JSON_TYPE)) {
    test("a field of the wrong type is refused, and no value breaks it", async () => {
      const typeOf = (value) => (Array.isArray(value) ? "list" : typeof value);
      for (const path of [[], ...pathsIn(valid.json)]) {
        await forAll(ODD_JSON, anyJson, async (odd) => {
          const reply = await inject(owner, address, JSON_TYPE, withOdd(valid.json, path, odd));
          const [right, sent] = [valueAt(valid.json, path), JSON.parse(odd)];
          const mayFit = right === null || sent === null || typeOf(right) === typeOf(sent);
          (mayFit ? expectCalm : expectRefusal)(reply);
        });
      }
    });

    test("a huge list is refused in any field", async () => {
      for (const path of pathsIn(valid.json)) {
        for (const length of [30_000, 500_000]) {
          const body = withOdd(valid.json, path, `[${"0,".repeat(length)}0]`);
          expectRefusal(await inject(owner, address, JSON_TYPE, body));
        }
      }
    });
  }

  if (takes(FORM_TYPE)) {
    test("a malformed field brings the form back", async () => {
      for (const name of Object.keys(valid.form)) {
        const form = String(new URLSearchParams({ ...valid.form, [name]: "_odd_" }));
        await forAll([...ODD_ESCAPES, `a&${name}=b`], anyText.map(escaped), async (odd) => {
          const reply = await inject(owner, address, FORM_TYPE, form.replace("_odd_", odd));
          expectRefusal(reply);
          expectCalm(reply);
        });
      }
    });
  }
});

describe("an upload", () => {
  const part = (name, content, file = '; filename="a.jpg"') => [
    `--edge\r\ncontent-disposition: form-data; name="${name}"${file}\r\n\r\n`,
    content,
    "\r\n",
  ];
  const formOf = (...parts) =>
    Buffer.concat([...parts.flat(), "--edge--"].map((piece) => Buffer.from(piece)));
  let upload, jpeg;

  beforeAll(async () => {
    const owner = await signedIn(stack);
    upload = (body) => inject(owner, { method: "POST", url: "/media" }, MULTIPART_TYPE, body);
    jpeg = await photo({ width: 64, height: 48 }).toBuffer();
    expect((await upload(formOf(part("file", jpeg)))).status).toBe(200);
  });

  test("that is cut short anywhere is refused", () => {
    const whole = formOf(part("file", jpeg));
    return forAll([0, 6, 30, 70, whole.length - 10], fc.nat(jpeg.length), async (length) => {
      expect(await upload(whole.subarray(0, length))).toMatchObject(problem(400));
    });
  });

  test("without its photo in the right field is refused", async () => {
    const fields = Array.from({ length: 2000 }, () => part("file", "woof", ""));
    const misnamed = ["photo", "", "__proto__", "constructor"].map((name) => [part(name, jpeg)]);
    for (const parts of [[], fields.slice(0, 1), fields, ...misnamed]) {
      expect(await upload(formOf(...parts))).toMatchObject(problem(400));
    }
  });

  test("with damaged bytes is refused or stored", () =>
    forAll([], fc.array(fc.tuple(fc.nat(300), fc.nat(255)), { minLength: 1 }), async (damage) => {
      const damaged = Buffer.from(jpeg);
      for (const [at, byte] of damage) damaged[at] = byte;
      expect([200, 413, 415, 422]).toContain((await upload(formOf(part("file", damaged)))).status);
    }));
});

test("what isn't HTTP, or has no route, is refused as problem details too", async () => {
  const socket = connect(new URL(stack.url).port, "127.0.0.1");
  socket.write("WOOF\r\n\r\n");
  expect(await text(socket)).toMatch(/^HTTP\/1.1 400 .*problem\+json.*"status":400/s);
  expect(await client(stack.url).call("PUT", "/sync", {})).toMatchObject(problem(404));
});
