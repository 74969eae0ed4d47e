import { defineConfig, globalIgnores } from "eslint/config";
import expo from "eslint-config-expo/flat.js";

const TESTS = ["**/*.test.*", "test/**"];

/** Each layer may import only those after it. */
const oneWay = (...layers) =>
  layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1).flat() }));

const zones = [
  ...oneWay(
    "mobile/adapters",
    "mobile/app",
    "mobile/components",
    "mobile/hooks",
    "mobile/stores",
    "mobile/lib",
  ),
  ...oneWay("api/adapters", "api/routes", "api/services", "api/db"),
  ...oneWay(["dev", "test", "bench"], ["mobile", "api"], "core"),
  { target: "mobile", from: "api" },
  { target: "api", from: "mobile" },
];

export default defineConfig([
  globalIgnores(["**/dist", "**/.expo", "test-results"]),
  expo,
  {
    settings: { "import/resolver": { typescript: { project: "tsconfig.json" } } },
    rules: {
      "import/order": [
        "error",
        {
          groups: [["builtin", "external"], "internal", "parent", ["sibling", "index"]],
          pathGroups: [
            { pattern: "@wagday/**", group: "external" },
            { pattern: "@/**", group: "internal" },
          ],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: "asc", caseInsensitive: true },
          named: { enabled: true, types: "types-last" },
        },
      ],
      // The type checker covers these, and they are slow.
      "import/namespace": "off",
      "import/export": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: TESTS,
    rules: {
      "import/no-restricted-paths": ["error", { zones }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
    },
  },
  {
    files: ["core/**/*.ts", "mobile/**/*.ts", "mobile/**/*.tsx"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": [
        "error",
        ...[
          "toSorted",
          "groupBy",
          "ListFormat",
          "PluralRules",
          "RelativeTimeFormat",
          "Segmenter",
        ].map((property) => ({ property, message: "A browser has this, but Hermes may not." })),
      ],
    },
  },
]);
