import fc from "fast-check";

export const ODD_TEXTS = [
  "",
  " ",
  "\0",
  "a\0b",
  "\ud800",
  "a\udc00\ud800",
  "'; select 1 --",
  '{"\\}',
  "<script>",
  "__proto__",
  "constructor",
  "x".repeat(5001),
  "0000-00-00",
  "0000-01-01",
  "2027-02-30",
  "9999-12-31",
  "24:00",
  "0000-01-01T00:00:00Z",
  "1970-01-01T00:00:00+23:59",
  "2199-12-31T23:59:59-23:59",
  "2027-01-05T23:59:60Z",
  "2027-01-05T09:00:00+99:99",
  `2027-01-05T09:00:00.${"9".repeat(400)}Z`,
  "+275760-09-13T00:00:00.001Z",
];

/** As JSON text, since some can't be written from a JavaScript value. */
export const ODD_JSON = [
  ...ODD_TEXTS.map((text) => JSON.stringify(text)),
  ...["null", "true", "-0", "-1", "0.5", "5e-324", "2147483648", "9007199254740993", "1e999"],
  ...["[]", "{}", "[null]", '["\\u0000"]', '{"\\u0000":"\\ud800"}', '{"length":1e9}'],
  '{"toString":1,"valueOf":1,"toJSON":1}',
  '{"__proto__":{"polluted":true}}',
  '{"constructor":{"prototype":{"polluted":true}}}',
  `${"[".repeat(10_000)}${"]".repeat(10_000)}`,
  `${'{"a":'.repeat(8000)}1${"}".repeat(8000)}`,
];

export const anyText = fc.string({ unit: "binary" });
export const anyJson = fc.json({ stringUnit: "binary" });

/** The way to each value inside `value`. One item stands for a whole list. */
export const pathsIn = (value) =>
  value && typeof value === "object"
    ? Object.keys(Array.isArray(value) ? value.slice(0, 1) : value).flatMap((key) => [
        [key],
        ...pathsIn(value[key]).map((path) => [key, ...path]),
      ])
    : [];

export const valueAt = (value, path) => path.reduce((inner, key) => inner[key], value);

/** `value` as JSON text, with the JSON text `odd` at `path`. */
export function withOdd(value, path, odd) {
  if (path.length === 0) return odd;
  const copy = structuredClone(value);
  valueAt(copy, path.slice(0, -1))[path.at(-1)] = "<odd>";
  return JSON.stringify(copy).replace('"<odd>"', () => odd);
}
