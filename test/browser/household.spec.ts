import { dayFromToday, expect, newEmail, test } from "./phone";

async function makeInvite(alex) {
  await alex.tab("Settings");
  await alex.tap(/^Household/);
  await alex.tap("Invite someone");
  await alex.tap("Make an invite");
  await alex.sees("The others see this beside what you do.");
  await alex.type("Your first name", "Alex");
  await alex.tap("Make an invite");
  return (
    await alex
      .text(/^[A-Z\d]{4} [A-Z\d]{4}$/)
      .last()
      .textContent()
  ).replace(" ", "");
}

test("two people agree through invite, tick, edit, a tick each offline, and removal", async ({
  phone: alex,
  secondPhone: sam,
}) => {
  await alex.startWithDog();
  const code = await makeInvite(alex);
  await alex.audit("invite");
  await alex.tap("Done");
  await alex.tap("Back");
  await alex.tab("Today");

  await sam.page.goto(`/invite?code=${code}`);
  await sam.find("link", "Open Wagday").click();
  await sam.tap("Skip");
  await sam.page.goto(
    `/#/sign-in?token=${(await sam.post("/dev/login", { email: newEmail() })).token}`,
  );
  await sam.sees("Alex invites you to care for Maple");
  await sam.type("Your first name", "Sam");
  await sam.audit("join");
  await sam.tap("Accept invite");

  await sam.tick("Breakfast");
  await alex.sees("Fed by Sam");
  await alex.box("Breakfast").click();
  await alex.sees("Only they can take it back.");

  await sam.editDog();
  await sam.sees("Only Alex can delete Maple.");
  await sam.type("Name", "Mabel");
  await sam.saveDog();
  await expect(alex.button("Mabel’s profile")).toBeVisible();

  for (const phone of [alex, sam]) await phone.goOffline();
  for (const phone of [alex, sam]) {
    await phone.tick("Dinner");
    await phone.sees("Others’ ticks are as of");
  }
  for (const phone of [alex, sam]) await phone.goOnline();
  await alex.sees(/Fed by you, .* and by Sam/);
  await sam.sees(/Fed by Alex, .* and by you/);
  for (const phone of [alex, sam]) await phone.sees(/ 2 of \d+ done/);
  await alex.audit("today-shared");

  await alex.tab("Settings");
  await alex.tap("Household, You and Sam");
  await alex.audit("household");
  await alex.tap("Remove");
  await alex.tap("Remove Sam");
  await sam.sees("Add your dog to build a routine.");
  await sam.hasReminders(/Mabel/, 0);
  await alex.lacks(/Sam/);
});

test("Add Dog takes a typed invite, and a withdrawn one gets a clear message", async ({
  phone: alex,
  secondPhone: sam,
}) => {
  await alex.startWithDog();
  const code = await makeInvite(alex);
  await alex.tap("Done");
  await alex.tap("Withdraw");
  await alex.lacks("Open until");

  await sam.signIn();
  await sam.tap("I have an invite");
  await sam.type("Code", code.toLowerCase());
  await sam.tap("Continue");
  await sam.sees("That invite is wrong, used or expired.");
  await sam.audit("join-wrong");
});

test("a shared dose's reminder says to check first, and goes when someone else gives it", async ({
  phone: alex,
  secondPhone: sam,
}) => {
  await alex.page.clock.setSystemTime(`${dayFromToday(0)}T06:00:00Z`);
  await sam.signIn(await alex.signInAsSample(), "/dev/sample-partner");
  const tonight = new RegExp(
    `^Heart tablet.*Check Wagday before giving it.*${dayFromToday(0)} 20:00`,
  );
  await alex.hasReminders(tonight, 1);
  await alex.hasReminders(/^(Heartworm|Flea and tick) for Otis.*due today\. Check Wagday/, 2);
  await sam.tap("Switch to Otis");
  await sam.tick("Heart tablet, 20:00");
  await alex.hasReminders(tonight, 0);
});
