import { readFileSync } from "node:fs";
import { dayFromToday, expect, test } from "./phone";

const PAYWALL = "Keep the good days going";

const setAccess = (phone, state) =>
  phone.inPanel(async () => {
    const heard = phone.page.waitForResponse(
      (reply) => new URL(reply.url()).pathname === "/entitlement",
    );
    await phone.choose(state);
    await heard;
  });

async function download(phone, label) {
  const started = phone.page.waitForEvent("download");
  await phone.tap(label);
  return readFileSync(await (await started).path(), "utf8");
}

test("acceptance 11: an ended trial shows the paywall and blocks scans, and a purchase unlocks all", async ({
  phone,
}) => {
  await phone.startWithDog();
  await setAccess(phone, "Trial ending");
  await phone.sees("Your free week ends tomorrow");
  await setAccess(phone, "Expired");
  await phone.page.reload();
  await phone.sees("$39.99");
  await phone.audit("paywall");
  await phone.tap("Close");
  await phone.audit("today-locked");

  for (const [tab, role, name] of [
    ["Today", "checkbox", "Breakfast"],
    ["Calendar", "button", "Add care"],
    ["Scan", "button", "Ears"],
  ]) {
    await phone.tab(tab);
    await phone.find(role, name).click();
    await phone.sees(PAYWALL);
    await phone.tap("Close");
  }

  await phone.tap("Ears");
  await phone.tap("Restore purchase");
  await phone.sees("No plan was found");
  await phone.choose(/^Monthly/);
  await phone.tap("Continue with monthly");
  await phone.tab("Today");
  await phone.tick("Breakfast");
  await phone.tab("Settings");
  await phone.sees("Monthly plan");
  await phone.scan();
  await phone.sees("What we noticed");
});

test("acceptance 12: deleting a dog removes its tasks, scans and reminders", async ({ phone }) => {
  await phone.signInAsSample();
  await phone.scan();
  await phone.sees("What we noticed");
  await phone.tap("Back");
  await phone.hasReminders(/^Heartworm for Maple.*due today/, 1);
  await phone.editDog();
  await phone.tap("Delete dog");
  await phone.audit("delete-dog");
  await phone.tap("Delete profile");

  await expect(phone.button("Otis’s profile")).toBeVisible();
  await phone.lacks("Maple");
  await phone.hasReminders(/Maple/, 0);
  await phone.hasReminders(/^Heartworm for Otis.*due today/, 1);
  await phone.settled();
  expect((await phone.onServer()).dogs).toHaveLength(1);
  const keptPhotos = await phone.page.evaluate(
    async () => (await (await caches.open((await caches.keys())[0])).keys()).length,
  );
  expect(keptPhotos).toBe(0);
});

test("offline, the cached trial locks at its own end, and a wrong clock locks nothing online", async ({
  phone,
}) => {
  await phone.startWithDog();
  await phone.settled();
  await phone.goOffline();
  await phone.reopenOn(dayFromToday(6));
  await phone.tick("Breakfast");
  await phone.reopenOn(dayFromToday(8));
  await phone.sees(PAYWALL);
  await phone.tap("Close");

  await phone.goOnline();
  await phone.settled();
  await phone.tick("Breakfast");
});

test("a pending payment is shown as pending", async ({ phone }) => {
  await phone.startWithDog();
  await phone.inPanel(() => phone.choose("Pending"));
  await setAccess(phone, "Expired");
  await phone.tap("Continue with annual");
  await phone.sees("Your payment is pending");
  await phone.page.reload();
  await phone.sees("Your payment is pending");
});

test("while locked, care is marked on its own screen, and export and Worried? work", async ({
  phone,
}) => {
  await phone.signInAsSample();
  await setAccess(phone, "Expired");
  await phone.sees(PAYWALL);
  await phone.tap("Close");
  await phone.tap("Worried?");
  await phone.tap("Close");
  await phone.tap(/^Nail trim\. Due/);
  await phone.tap("Mark done today");
  await phone.sees(/^Due on/);
  await phone.tap("Back");

  await phone.tab("Settings");
  await phone.audit("settings");
  await phone.tap("Export");
  const { dogs } = JSON.parse(await download(phone, "Everything as JSON"));
  expect(dogs.map(({ dog, completion }) => [dog.name, completion.length > 400]).sort()).toEqual([
    ["Maple", true],
    ["Otis", true],
  ]);
  expect(await download(phone, "Logs for a spreadsheet")).toContain(
    `${dayFromToday(0)},Maple,Care,Nail trim`,
  );
});

test("deleting the account clears this phone, and every other", async ({ phone, secondPhone }) => {
  await secondPhone.signIn(await phone.startWithDog());
  await phone.tab("Settings");
  await phone.tap("Delete account");
  await phone.sees("This doesn’t stop a subscription");
  await phone.audit("delete-account");
  await phone.tap("Delete everything");
  for (const each of [phone, secondPhone]) {
    await phone.sees("Welcome to Wagday");
    await each.resume();
    await each.sees("Welcome to Wagday");
    await each.hasReminders(/Maple/, 0);
    expect(await each.page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
      /[\da-f]{8}-[\da-f]{4}|token/,
    );
  }
  for (const page of ["terms", "privacy", "delete-account"]) {
    await phone.page.goto(`/${page}`);
    await phone.audit(`page-${page}`);
  }
});

test.describe("in the United States", () => {
  test.use({ locale: "en-US" });
  test("weights start in pounds, and the owner's name goes into the greeting", async ({
    phone,
  }) => {
    await phone.startWithDog({ weight: "55" });
    await phone.tab("Settings");
    await phone.choose("kg");
    await phone.tap(/^Your name/);
    await phone.type("First name", " Alex ");
    await phone.tap("Save name");
    await phone.tab("Today");
    await phone.sees(/Good \w+, Alex/);
    await phone.editDog();
    await expect(phone.field("Weight")).toHaveValue("24.9");
  });
});
