import { jest } from "@jest/globals";

// Only what is native code on a phone is replaced. The app and its adapters are the real ones.
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("@react-native-async-storage/async-storage", () =>
  jest.requireActual("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock("@gorhom/bottom-sheet", () => ({
  ...jest.requireActual("@gorhom/bottom-sheet"),
  __esModule: true,
  BottomSheetScrollView: jest.requireActual("react-native").ScrollView,
  BottomSheetFlatList: jest.requireActual("react-native").FlatList,
}));
jest.mock("expo-sqlite", () => ({
  async openDatabaseAsync() {
    const sql = jest.requireActual("../support/sqlite").openSqlite();
    const prepareAsync = async (source) => ({
      async executeAsync(params) {
        const rows = sql.database.all(source, params);
        return {
          ...sql.database.get("SELECT changes() AS changes"),
          getAllAsync: async () => rows,
        };
      },
      finalizeAsync: async () => {},
    });
    return { ...sql, prepareAsync };
  },
  deleteDatabaseAsync: async () => {},
}));
jest.mock("expo-crypto", () => {
  const { hash, randomUUID } = jest.requireActual("node:crypto");
  return {
    randomUUID,
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    digestStringAsync: async (algorithm, text) => hash(algorithm, text),
  };
});
jest.mock("expo-secure-store", () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, secret) => void secrets.set(key, secret),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});
jest.mock("expo-localization", () => ({
  Weekday: { SUNDAY: 1, MONDAY: 2 },
  getLocales: () => [{ languageTag: "en-US", measurementSystem: "us" }],
  getCalendars: jest.fn(() => [
    { timeZone: "America/New_York", uses24hourClock: false, firstWeekday: 1 },
  ]),
}));
jest.mock("expo-network", () => ({ addNetworkStateListener: () => ({ remove() {} }) }));
jest.mock("expo-notifications", () => jest.requireActual("./expo-notifications"));
jest.mock("expo-iap", () => jest.requireActual("./expo-iap"));
