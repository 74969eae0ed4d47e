import { dayFromToday, expect, test } from "./phone";

const shortDate = (days) =>
  new Date(dayFromToday(days)).toLocaleDateString("en-GB", {
    day: "numeric",
    month: "short",
    timeZone: "UTC",
  });

async function startAdding(phone, type) {
  await phone.startWithDog({}, ["Nail trim"]);
  await phone.tab("Calendar");
  await phone.tap("Add care");
  await phone.choose(type);
}

test("acceptance 6: a nail trim done today is next due in 21 days, with a reminder", async ({
  phone,
}) => {
  await startAdding(phone, "Nail trim");
  await expect(phone.field("Repeat every")).toHaveValue("21");
  await phone.audit("add-care");
  await phone.tap("Add to calendar");
  await phone.tick("Nail trim");
  await phone.sees(`Every 21 days · next on ${shortDate(21)}`);
  await phone.hasReminders(
    new RegExp(`^Nail trim for Maple.* due today.*${dayFromToday(21)} 09:00`),
    1,
  );

  await phone.box("Nail trim").click();
  await phone.hasReminders(new RegExp(`^Nail trim.* due today.*${dayFromToday(21)}`), 0);
  await phone.hasReminders(new RegExp(`^Nail trim.*${dayFromToday(2)}`), 1);
  await phone.tab("Today");
  await expect(phone.button(/^Nail trim\. Due/)).toBeVisible();
});

test("a late heartworm dose gets advice, and can be back-dated, edited and removed", async ({
  phone,
}) => {
  await startAdding(phone, "Heartworm");
  await phone.type("Title", " ");
  await phone.tap("Add to calendar");
  await phone.sees("Give it a short title.");
  await phone.sees("Choose how often it repeats.");
  await phone.type("Repeat every", "1101");
  await phone.sees("from 1 to 1,100");
  await phone.type("Title", "Heartworm chew");
  await phone.choose("30 days");
  await phone.type("Starts", dayFromToday(-20));
  await phone.type("Time", "23:30");
  await phone.sees(/comes at 0?7:00 the next day/);
  await phone.tap("Add to calendar");

  await phone.tap(/^Heartworm chew\. Due.*Never double up/);
  await phone.sees("About a late dose");
  await phone.audit("care-item-late");
  await phone.tap("Done on an earlier day");
  await phone.type("Done on", dayFromToday(1));
  await phone.sees("That day is in the future.");
  await phone.type("Done on", dayFromToday(-19));
  await phone.tap("Save this date");
  await phone.sees(new RegExp(`^Due on ${shortDate(11)}`));
  await phone.sees(`Reminder set for ${shortDate(12)}`);

  await phone.tap("Edit");
  await phone.choose("180 days");
  await phone.type("Repeat every", "28");
  await phone.tap("Save changes");
  await phone.sees(new RegExp(`^Due on ${shortDate(9)}`));
  await phone.tap("Remove from calendar");
  await phone.tap("Remove it");
  await phone.hasReminders(/Heartworm/, 0);
});

test("a reminder's Done button marks its item and opens it", async ({ phone }) => {
  await phone.startWithDog();
  await phone.page.reload();
  await phone.tap("Dev panel");
  await phone.tap(`Done: Nail trim for Maple, ${dayFromToday(21)} 09:00`);
  await phone.sees("History");
  await expect(phone.page.getByRole("button", { name: /^Undo \d/ })).toHaveCount(1);
});

test("with notifications denied, the item is saved and the screen says so", async ({ phone }) => {
  await phone.signIn();
  await phone.inPanel(() => phone.find("switch", "Allow notifications").click());
  await phone.fillDog();
  await phone.saveDog();
  await phone.sees("reminders are off");
  await phone.tab("Calendar");
  await expect(phone.button(/^Nail trim, /)).toBeVisible();
  await expect(phone.button("Open Settings")).toBeVisible();
  await phone.audit("reminders-off");
});

test("quiet hours and nudges reshape the schedule", async ({ phone }) => {
  await phone.startWithDog();
  await phone.tab("Settings");
  await phone.tap(/^Quiet hours/);
  await phone.type("Quiet until", "10:15");
  await phone.find("switch", "Evening nudge").click();
  await phone.audit("notification-times");
  await phone.hasReminders(new RegExp(`^Nail trim.*${dayFromToday(21)} 10:15`), 1);
  await phone.hasReminders(/^Evening with Maple/, 3);
});

for (const [locale, week, time] of [
  ["en-GB", "MTWTFSS", /at 18:00/],
  ["en-US", "SMTWTFS", /at 6:00\sPM/],
]) {
  test.describe(locale, () => {
    test.use({ locale });
    test("the calendar follows the phone's week and clock, for one dog or all", async ({
      phone,
    }) => {
      await phone.signInAsSample();
      await phone.tab("Calendar");
      await phone.sees(week);
      await phone.audit(`calendar-${locale}`);
      await phone.tick("All");
      await expect(phone.box("Nail trim for Maple")).toBeVisible();
      await phone.tap(/^Nail trim for Otis\./);
      await phone.sees(time);
    });
  });
}
