import { dayFromToday, expect, test } from "./phone";

test("acceptance 10: the first open of a month makes last month's recap, with the right rate", async ({
  phone,
  secondPhone,
}) => {
  const lastMonth = (daysFromEnd) => dayFromToday(-new Date().getUTCDate() - daysFromEnd);
  // A Beagle has six daily tasks, and two days ask for none of its slower ones: 3 of 12.
  await phone.page.clock.setSystemTime(`${lastMonth(1)}T09:00:00Z`);
  const email = await phone.startWithDog();
  await phone.tick("Breakfast");
  await phone.tick("Dinner");
  await phone.reopenOn(lastMonth(0));
  await phone.tick("Breakfast");

  await phone.reopenOn(lastMonth(-1));
  await phone.tab("Recap");
  await phone.sees("A fresh start");
  await phone.audit("recap-fresh");
  await phone.tap(/, 25% done$/);
  await expect(phone.find("img", "2 days in a row")).toBeVisible();
  await phone.audit("recap-past");

  await phone.settled();
  await secondPhone.page.clock.setSystemTime(`${lastMonth(0)}T20:00:00Z`);
  await secondPhone.signIn(email);
  await secondPhone.tick("Dinner");
  await secondPhone.settled();
  await phone.tap("Back");
  await phone.settled();
  await phone.sees("33% done");
});

test("the running month shows every figure, and ideas", async ({ phone }) => {
  await phone.signInAsSample();
  await phone.tick("Breakfast");
  await phone.tab("Recap");
  await phone.sees(/^\d+%$/);
  for (const figure of [/in a row$/, /items? done$/, /still due$/, /run$/])
    await expect(phone.find("img", figure)).toBeVisible();
  await phone.audit("recap");
});
