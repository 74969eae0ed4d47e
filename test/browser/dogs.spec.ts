import { photo } from "../support/photos";
import { dayFromToday, expect, test } from "./phone";

const MEALS = /^(Breakfast|Puppy lunch|Dinner|Small fourth meal)$/;

test("acceptance 2: a 10-week puppy has 4 meals, and at 20 weeks lunch stays and the fourth goes", async ({
  phone,
}) => {
  await phone.startWithDog({ age: dayFromToday(-70), weight: "4" });
  const meals = phone.page.getByRole("checkbox", { name: MEALS });
  await expect(meals).toHaveCount(4);
  await phone.audit("today-puppy");

  await phone.editDog();
  await phone.type("Birthday or age", dayFromToday(-140));
  await phone.saveDog();
  await expect(meals).toHaveCount(3);
  await expect(phone.box("Puppy lunch")).toBeVisible();
});

test("acceptance 3: an ear check that is switched off stays off", async ({ phone }) => {
  await phone.signIn();
  await phone.fillDog({ breed: "Golden Retriever" });
  await phone.audit("add-dog");
  await phone.tap("Save Maple");
  const earCheck = phone.find("switch", "Weekly ear check");
  await expect(earCheck).toBeChecked();
  await earCheck.click();
  await phone.audit("suggestions");
  await phone.confirmIdeas();

  await phone.page.reload();
  await phone.editDog();
  await phone.pickBreed("Basset Hound");
  await phone.tap("Save Maple");
  await expect(earCheck).not.toBeChecked();
  await phone.confirmIdeas();
  await expect(phone.box("Weekly ear check")).toHaveCount(0);

  await phone.tap("1 hidden task");
  await phone.tap("Weekly ear check");
  await phone.tap("Bring it back");
  await expect(phone.box("Weekly ear check")).toBeVisible();
});

test("acceptance 4: a mix merges both breeds' suggestions without duplicates", async ({
  phone,
}) => {
  await phone.signIn();
  await phone.fillDog({ breed: "Labrador Retriever" });
  await phone.tap("Mix");
  await phone.type("Search breeds", "poodel");
  await phone.audit("breed-search");
  await phone.tap("Standard Poodle");
  await phone.tap("Save Maple");
  for (const name of [
    "Weekly ear check",
    "Portion and shape check",
    "Find and fetch",
    "Brain game",
  ]) {
    await expect(phone.page.getByRole("switch", { name })).toHaveCount(1);
  }
  await phone.audit("suggestions-mix");
});

test("bad input gets a sentence by its field, and the form keeps the rest", async ({ phone }) => {
  await phone.signIn();
  await phone.type("Birthday or age", dayFromToday(2));
  await phone.type("Weight", "500");
  await phone.tap("Breed, Not sure");
  await phone.type("Search breeds", "Village <b>dog</b>");
  await phone.tap("Use “Village <b>dog</b>”");
  await phone.tap("Save dog");
  for (const message of [
    "Tell us your dog’s name.",
    "in the future",
    "between 0.1 and 120 kg",
    "Choose female or male.",
    "Choose the coat",
  ]) {
    await phone.sees(message);
  }
  await phone.sees("Village <b>dog</b>");
  await phone.audit("add-dog-errors");

  await phone.tap("Back");
  await phone.tap("Keep editing");
  await expect(phone.field("Weight")).toHaveValue("500");
});

test("a photo chosen offline waits through a restart, then reaches a second phone", async ({
  phone,
  secondPhone,
}) => {
  const email = await phone.signIn();
  await phone.fillDog();
  await phone.goOffline();
  await phone.pickPhoto("Add a photo", await photo({ width: 3000, height: 2000 }).toBuffer());
  await expect(phone.button("Change photo")).toBeVisible();
  await phone.saveDog();
  await phone.page.reload();
  await expect(phone.page.locator("img[src^='blob:']")).toBeVisible();

  await secondPhone.signIn(email);
  const uploaded = phone.page.waitForResponse("**/media");
  await phone.goOnline();
  await uploaded;
  await phone.settled();
  await secondPhone.page.reload();
  await expect(secondPhone.page.locator("img[src^='blob:']")).toBeVisible();
});
