const ES_MODULE_PACKAGES =
  "(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@shopify|@gorhom|p-limit|yocto-queue|d3-|internmap";

module.exports = {
  rootDir: "../..",
  testTimeout: 180_000,
  projects: ["ios", "android"].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: require("node:path").dirname(require.resolve("../../package.json")),
    roots: ["<rootDir>/test/native", "<rootDir>/mobile/adapters"],
    testMatch: ["**/*.test.ts?(x)"],
    transform: {
      "\\.m?[jt]sx?$": [
        "babel-jest",
        { presets: ["babel-preset-expo"], caller: { name: "metro", bundler: "metro", platform } },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES})`],
    moduleNameMapper: {
      // Metro takes this package's source, whose worklets differ from its CommonJS build's.
      "^@gorhom/bottom-sheet$": "@gorhom/bottom-sheet/src",
      "^@/(.*)$": "<rootDir>/mobile/$1",
    },
    setupFiles: [
      "react-native-gesture-handler/jestSetup",
      "<rootDir>/test/native/native-modules.ts",
    ],
  })),
};
