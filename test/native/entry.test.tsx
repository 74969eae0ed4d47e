import { expect, jest, test } from "@jest/globals";
import { configure, fireEventAsync, renderAsync, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { getItemAsync } from "expo-secure-store";
import "@/index";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));

// A server that signs the owner in, answers one sync, and is then out of reach.
jest.mock("axios", () => {
  const user = {
    id: "u",
    email: "alex@example.com",
    tourSeen: true,
    units: "kg",
    quietHoursStart: "22:00",
    quietHoursEnd: "07:00",
  };
  const entitlement = { userId: "u", status: "trial", trialEndsAt: "2199-01-01T00:00:00.000Z" };
  const replies = {
    "/auth/link": [{}],
    "/auth/verify": [{ sessionToken: "secret-token", user }],
    "/sync": [{ epoch: "e", user, entitlement, refused: [], dogs: [] }],
  };
  const request = async ({ url }) => ({
    status: 200,
    data: replies[url].shift() ?? (await Promise.reject(new Error("offline"))),
  });
  return { create: () => ({ request }) };
});

configure({ asyncUtilTimeout: 60_000 });
const press = async (label) => fireEventAsync.press(await screen.findByLabelText(label));
const type = async (label, text) =>
  fireEventAsync.changeText(await screen.findByLabelText(label), text);

test("the production entry goes from the tour to a ticked routine, and signs out", async () => {
  const [[App]] = registerRootComponent.mock.calls;
  await renderAsync(<App />);
  await press("Skip");
  await type("Email", "alex@example.com");
  await press("Email me a link");
  await type("Code", "abc234");
  await press("Sign in");

  await type("Name", "Maple");
  await type("Birthday or age", "3 years");
  await type("Weight", "12,5");
  for (const choice of [
    "Female",
    "Large",
    "High",
    "Short",
    "Save Maple",
    "Build her routine",
    "Breakfast",
  ])
    await press(choice);

  expect(await screen.findByRole("checkbox", { name: "Breakfast", checked: true })).toBeTruthy();
  expect(await getItemAsync("session")).toContain("secret-token");

  for (const step of ["Settings", /^Sign out,/, "Sign out", "Sign out anyway"]) await press(step);
  expect(await getItemAsync("session")).toBeNull();
});
