import { expect, test } from "./phone";

test("ticks made offline survive a restart and reach a second browser", async ({
  phone,
  secondPhone,
}) => {
  const email = await phone.startWithDog();
  await phone.settled();
  await phone.goOffline();
  await phone.tick("Breakfast");
  await phone.tick("Dinner");
  await phone.page.reload();
  await expect(phone.box("Dinner")).toBeChecked();
  await phone.sees("2 changes waiting to sync");
  await phone.audit("today-offline");

  await phone.goOnline();
  await phone.lacks("waiting to sync");
  await secondPhone.signIn(email);
  await expect(secondPhone.box("Breakfast")).toBeChecked();
  await expect(secondPhone.box("Dinner")).toBeChecked();
});

test("signing out offline says how many changes would be lost, then clears the phone", async ({
  phone,
}) => {
  const email = await phone.startWithDog();
  await phone.settled();
  await phone.goOffline();
  await phone.tick("Breakfast");
  await phone.tab("Settings");
  await phone.tap(/^Sign out,/);
  await phone.tap("Sign out");
  await phone.sees("1 change would be lost");
  await phone.audit("sign-out");
  await phone.tap("Sign out anyway");
  await phone.sees("Welcome to Wagday");

  await phone.goOnline();
  await phone.signIn(email);
  await expect(phone.box("Breakfast")).not.toBeChecked();
});

test("after a revoked token, 40 unsent ticks wait for the same owner and nobody else", async ({
  phone,
  secondPhone,
}) => {
  const email = await phone.startWithDog();
  await phone.settled();
  const { token } = await phone.page.evaluate(() => JSON.parse(localStorage.keystore));
  await phone.goOffline();
  for (let daysBack = 0; daysBack <= 7; daysBack += 1) {
    if (daysBack > 0) await phone.tap("Previous day");
    // By keyboard, since each tick's note can lie over the next box.
    for (const task of ["Breakfast", /^Morning walk/, /^Evening walk/, "Dinner", "Brush teeth"]) {
      await phone.box(task).press("Enter");
      await expect(phone.box(task)).toBeChecked();
    }
  }
  await secondPhone.page.request.delete("/auth/session", {
    headers: { authorization: `Bearer ${token}` },
  });
  await phone.goOnline();
  await phone.sees("Please sign in again");

  await phone.signIn();
  await phone.tap("Back");
  await phone.lacks("Maple");
  await phone.tab("Settings");
  await phone.tap(/^Sign out,/);
  await phone.tap("Sign out");
  await phone.sees("Welcome to Wagday");

  await phone.signIn(email);
  await phone.settled();
  const [{ records }] = (await phone.onServer()).dogs;
  expect(records.filter(({ kind }) => kind === "completion")).toHaveLength(40);
});
