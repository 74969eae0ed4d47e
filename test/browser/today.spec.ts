import { dayFromToday, expect, test } from "./phone";

const OTIS = {
  name: "Otis",
  sex: "Male",
  age: "9 years",
  weight: "8,1",
  breed: "Cavalier King Charles Spaniel",
};

test("acceptance 5: a breath count of 34 shows the vet note", async ({ phone }) => {
  await phone.startWithDog(OTIS);
  await phone.tap(/^Resting breath count\./);
  await phone.tap("Type a count");
  await phone.type("Breaths a minute", "30");
  await phone.lacks("mention to your vet");
  await phone.type("Breaths a minute", "34");
  await phone.audit("type-breaths");
  await phone.tap("Save entry");
  await phone.sees("34 breaths a minute");
  await phone.sees("mention to your vet");
  await phone.audit("task-breaths");
});

test("acceptance 7: three days in a row show the badge once", async ({ phone, secondPhone }) => {
  const email = await phone.startWithDog();
  for (let day = 0; day < 3; day += 1) {
    await phone.page.clock.setSystemTime(`${dayFromToday(day)}T09:00:00Z`);
    await phone.resume();
    await expect(phone.box("Breakfast")).not.toBeChecked();
    await phone.lacks("3 days in a row");
    await phone.tick("Breakfast");
  }
  await phone.sees("3 days in a row");
  await phone.audit("today-badge");

  await phone.tap("Dismiss");
  await phone.box("Breakfast").click();
  await expect(phone.box("Breakfast")).not.toBeChecked();
  await phone.tick("Breakfast");
  await phone.settled();
  await phone.lacks("3 days in a row");
  await phone.page.reload();
  await phone.settled();
  await phone.lacks("3 days in a row");

  await secondPhone.page.clock.setSystemTime(`${dayFromToday(2)}T10:00:00Z`);
  await secondPhone.signIn(email);
  await secondPhone.settled();
  await expect(secondPhone.box("Breakfast")).toBeChecked();
  await secondPhone.lacks("3 days in a row");
});

test("breaths tapped out for 30 seconds are doubled", async ({ phone }) => {
  await phone.page.clock.install();
  await phone.signInAsSample();
  await phone.tap("Switch to Otis");
  await phone.tap(/^Resting breath count/);
  await phone.tap("Count breaths");
  await phone.audit("breath-counter");
  for (let breath = 0; breath < 21; breath += 1) await phone.tap("Tap for a breath");
  await phone.page.clock.fastForward(30_000);
  await phone.sees(/^42$/);
  await phone.sees("phone your vet now");
  await phone.audit("breath-result");
  await phone.tap("Save to journal");
  await phone.sees("42 breaths a minute");
});

test("portions follow the bag's figures and a logged weight", async ({ phone }) => {
  await phone.startWithDog({ age: "10 weeks", weight: "4" });
  await phone.tap(/^Puppy lunch\./);
  await phone.sees("of 594 kcal a day, over 4 meals");
  await phone.sees("Check your food bag's feeding guide; it is the authority.");
  await phone.tap("Add the bag’s figures");
  await phone.type("Calories per kg", "3,600");
  await phone.audit("food");
  await phone.tap("Save food");
  await phone.sees("of 165 g a day");
  await phone.audit("task-meal");

  await phone.tap("Log weight");
  await phone.type("Weight", "4,5");
  await phone.tap("Save entry");
  await phone.sees("of 180 g a day");
  await phone.tap("Change the bag’s figures");
  await phone.type("Daily amount", "200");
  await phone.tap("Save food");
  await phone.sees("About 60 g");
});

test("a task can be undone, skipped, moved, filled in, or be the owner's own", async ({
  phone,
}) => {
  await phone.startWithDog();
  await phone.tick("Breakfast");
  await phone.tap("Undo");
  await expect(phone.box("Breakfast")).not.toBeChecked();

  await phone.tap(/^Brush teeth\./);
  await phone.choose("Morning");
  await expect(phone.find("radio", "Morning")).toBeChecked();
  await phone.tap("Skip this day");
  const skipped = await phone.button(/^Brush teeth\. Skipped/).boundingBox();
  expect(skipped.y).toBeLessThan((await phone.find("heading", "Midday").boundingBox()).y);

  await phone.tap("Previous day");
  await phone.tick("Weekly brush");
  await phone.tap("Back to today");
  await expect(phone.box("Weekly brush")).toHaveCount(0);
  await phone.sees("Coming up");

  await phone.tap("Add your own task");
  await phone.type("Repeat every", "0");
  await phone.tap("Add to routine");
  await phone.sees("Give it a short title.");
  await phone.sees("from 1 to 1,100");
  await phone.audit("own-task");
  await phone.type("Title", "Wash her blanket");
  await phone.type("Repeat every", " 14 ");
  await phone.tap("Add to routine");
  await phone.tap(/^Wash her blanket\./);
  await phone.sees("Every 14 days");
  await phone.tap("Remove this task");
  await phone.tap("Remove task");
  await expect(phone.box("Breakfast")).toBeVisible();
  await phone.lacks("Wash her blanket");
});

test("left open overnight, Today rolls over, and says once that the puppy has grown", async ({
  phone,
}) => {
  await phone.page.clock.install({ time: `${dayFromToday(0)}T23:56:00Z` });
  await phone.startWithDog({ age: dayFromToday(-111), weight: "6" });
  await phone.tick("Dinner");
  await phone.page.clock.fastForward("06:00");
  await expect(phone.box("Dinner")).not.toBeChecked();
  await phone.sees("Three meals are enough now");
  await phone.tick("Breakfast");
  await phone.tap("Previous day");
  await expect(phone.box("Breakfast")).not.toBeChecked();
  await expect(phone.box("Dinner")).toBeChecked();

  await phone.page.clock.fastForward("24:00:00");
  await phone.sees("Good morning");
  await phone.lacks("Three meals are enough now");
});
