import { pagesOf } from "../support/pdf";
import { photo } from "../support/photos";
import { dayFromToday, expect, test } from "./phone";

const OTIS = {
  name: "Otis",
  sex: "Male",
  age: "9 years",
  weight: "8,1",
  breed: "Cavalier King Charles Spaniel",
};

async function openJournal(phone) {
  await phone.tap("Otis’s profile");
  await phone.tap("Health journal");
}

async function startEntry(phone, kind, fields) {
  await phone.tap("Add an entry");
  await phone.tap(kind);
  for (const [label, text] of Object.entries(fields)) await phone.type(label, text);
}

test("a 10-day course has 20 reminders and doses, and the summary holds the record on one page", async ({
  phone,
  secondPhone,
}) => {
  await phone.startWithDog(OTIS);
  await phone.inPanel(() => phone.choose("Active"));
  await openJournal(phone);

  await startEntry(phone, "Medicine", {
    Name: "<i>Heart</i> tablet",
    "Your vet’s instructions": "One with food",
    Starts: dayFromToday(1),
  });
  await phone.tap("Add a time");
  await phone.type("Time 2", "08:00");
  await phone.find("switch", "Has a last day").click();
  await phone.type("Last day", dayFromToday(0));
  await phone.tap("Save medicine");
  await phone.sees("Two of these times are the same.");
  await phone.sees("The end can’t be before the start.");
  await phone.audit("medicine");
  await phone.type("Time 2", "20:00");
  await phone.type("Last day", dayFromToday(10));
  await phone.tap("Save medicine");
  await phone.hasReminders(/^<i>Heart<.i> tablet for Otis/, 20);

  await startEntry(phone, "Vaccine", { Vaccine: "Yearly booster", "Given on": dayFromToday(-90) });
  await phone.find("switch", "Has a next date").click();
  await phone.audit("vaccine");
  await phone.tap("Save vaccine");
  for (const [daysAgo, Weight, breaths] of [
    [60, "8,4", "21"],
    [40, "8.3", "24"],
    [20, "8.2 kg", "22"],
  ]) {
    await startEntry(phone, "Weight", { Weight, Date: dayFromToday(-daysAgo) });
    await phone.tap("Save entry");
    await startEntry(phone, "Resting breaths", {
      "Breaths a minute": breaths,
      Date: dayFromToday(-daysAgo),
    });
    await phone.tap("Save entry");
  }

  await phone.goOffline();
  await phone.tap("Make a vet summary");
  await phone.audit("vet-summary");
  await phone.tap("Share this page");
  const markup = await phone.page.locator("#printed").getAttribute("srcdoc");
  expect(
    await pagesOf(
      secondPhone.page,
      markup,
      process.env.SHOTS && `${process.env.SHOTS}/vet-summary.pdf`,
    ),
  ).toBe(1);
  for (const words of [
    "<i>Heart</i> tablet",
    "Yearly booster",
    "8.4 kg on",
    "8.3 kg on",
    "8.2 kg on",
    /21 on .* 24 on .* 22 on/,
  ])
    await secondPhone.sees(words);

  for (let day = 0; day <= 11; day += 1) {
    await phone.reopenOn(dayFromToday(day));
    await phone.sees(/\d+ of \d+ done/);
    await expect(phone.page.getByRole("checkbox", { name: /tablet, (0?8|20):00/ })).toHaveCount(
      day === 0 || day === 11 ? 0 : 2,
    );
  }
});

test("a dose is given from its reminder, or skipped, even while locked", async ({ phone }) => {
  await phone.page.clock.setSystemTime(`${dayFromToday(0)}T06:00:00Z`);
  await phone.signInAsSample();
  await phone.tap("Dev panel");
  await phone.tap(`Done: Heart tablet for Otis, ${dayFromToday(0)} 08:00`);
  await phone.sees("Given by you");
  await phone.audit("dose");
  await phone.tap("Back");
  await expect(phone.box(/^Heart tablet, 0?8:00/)).toBeChecked();

  await phone.inPanel(() => phone.choose("Expired"));
  await phone.sees("Keep the good days going");
  await phone.tap("Close");
  await phone.tap(/^Heart tablet\. 20:00/);
  await phone.tap("Skip this dose");
  await phone.hasReminders(new RegExp(`^Heart tablet.*${dayFromToday(0)}`), 0);
});

test("the journal charts, filters and searches, and its entries can be corrected and deleted", async ({
  phone,
}) => {
  await phone.signInAsSample();
  await phone.tap("Switch to Otis");
  await phone.tap("Otis’s profile");
  await phone.audit("profile");
  await phone.tap("Health journal");
  await phone.audit("journal");
  await phone.choose("Breaths");
  await expect(
    phone.find("img", /^Chart of \d+ entries\. Latest first: 2\d breaths a minute/),
  ).toBeVisible();

  await phone.choose("Weight");
  await startEntry(phone, "Weight", { Weight: "21" });
  await phone.tap("Save entry");
  await phone.sees("kg or lb?");
  await phone.audit("kg-or-lb");
  await phone.tap("21 lb");
  await phone.sees(/weight is up 1\d% within six months/);
  await phone.tap(/^9\.5 kg\./);
  await phone.type("Weight", "8,6");
  await phone.tap("Save entry");
  await phone.lacks("within six months");
  await phone.tap(/^8\.6 kg\./);
  await phone.tap("Delete entry");
  await phone.tap("Delete it");
  await phone.lacks("8.6 kg");

  await phone.choose("All");
  await phone.type("Search the journal", " STAIRS coughed");
  await phone.sees("Coughed twice after the stairs");
  await phone.lacks("Nail trim");
});

test("marking a vet visit done offers a note, which can have a photo", async ({ phone }) => {
  await phone.startWithDog(OTIS);
  await phone.tab("Calendar");
  await phone.tap("Add care");
  await phone.choose("Vet visit");
  await phone.tap("Add to calendar");
  await phone.box("Vet visit").click();
  await phone.tap("Add a note");
  await phone.type("What happened?", "Murmur unchanged");
  await phone.pickPhoto("Add a photo", await photo().toBuffer());
  await expect(phone.button("Remove photo")).toBeVisible();
  await phone.audit("note");
  await phone.tap("Save note");
  await phone.lacks("How did the visit go?");
  await phone.tap("Back");
  await openJournal(phone);
  await expect(phone.button("Murmur unchanged. Vet visit · today · with a photo")).toBeVisible();
});
