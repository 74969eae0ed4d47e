import { chromium } from "@playwright/test";
import { addMedicine, create, logMeasurement, plusDays, saveVaccine } from "@wagday/core";
import { expect, test, vi } from "vitest";
import { chromiumOptions } from "../../../dev/tools/chromium";
import { actOn, aFile, after, TODAY } from "../../../test/support/dogs";
import { pagesOf } from "../../../test/support/pdf";
import { vetSummaryPage } from "./page";
import { summariseForVet } from "./summary";

vi.mock("expo-localization", () => ({
  getLocales: () => [{ languageTag: "en-US" }],
  getCalendars: () => [{ uses24hourClock: false }],
}));

test("the fullest record still prints on one page, and says what it left out", async () => {
  const [blank, act] = [aFile({ name: "W".repeat(30), microchip: "1".repeat(15) }), actOn(TODAY)];
  const [dogId, long] = [blank.dog.id, "Wide words ".repeat(400)];
  const times = ["01:00", "05:00", "09:00", "13:00", "17:00", "21:00"];
  const records = Array.from({ length: 30 }, (_, index) => {
    const [name, date] = [`${index} ${long}`.slice(0, 80), plusDays(TODAY, -index)];
    return [
      addMedicine(
        dogId,
        {
          name,
          purpose: name,
          instructions: long,
          times,
          everyDays: 1,
          startsOn: date,
          endsOn: "2029-01-01",
        },
        act,
      ),
      create("note", dogId, `n${index}`, {
        type: "illness",
        ongoing: true,
        text: long,
        date,
        createdAt: act.instant,
      }),
      ...saveVaccine(blank, { name, date, nextDue: "2029-01-01" }, act),
      ...["weight", "breaths", "shape"].map((type) =>
        logMeasurement(dogId, { type, date, value: 9 }, act),
      ),
    ];
  });
  const markup = vetSummaryPage(
    summariseForVet(after(blank, ...records), { units: "kg" }, TODAY),
    "kg",
  );
  expect(markup).toMatch(/And \d+ more in the journal/);

  const browser = await chromium.launch(chromiumOptions());
  expect(await pagesOf(await browser.newPage(), markup).finally(() => browser.close())).toBe(1);
});
